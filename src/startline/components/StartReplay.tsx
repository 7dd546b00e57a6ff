import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/geo/clamp";
import { TimeTrack } from "@/map/components/TimeTrack";
import { useFormat } from "@/settings/hooks/useFormat";
import { LineUp } from "@/startline/components/LineUp";
import { lineFrame } from "@/startline/engine/frame";
import { sampleAt } from "@/startline/starts/result";
import type { Sample, SavedStart } from "@/startline/starts/types";
import { fromGun } from "@/startline/starts/words";
import { IconButton } from "@/ui/IconButton";
import { Section } from "@/ui/Section";
import { Stat } from "@/ui/Stat";
import { SECOND_MS } from "@/units/measures";
import { DASH } from "@/units/missing";

/** Playing goes at five times life, from the last minute. */
const STEP_MS = 200;
const PLAY_FROM_S = -60;

/** Opens at the gun, and slides by whole seconds. */
export function StartReplay({ start, track }: { start: SavedStart; track: readonly Sample[] }) {
  const format = useFormat();
  const [seconds, setSeconds] = useState(0);
  const { pin, committeeBoat, gunMs, boatLengthM } = start;
  const secondsOf = (sample?: Sample) => ((sample?.timeMs ?? gunMs) - gunMs) / SECOND_MS;
  const firstS = Math.min(-1, Math.ceil(secondsOf(track[0])));
  const lastS = Math.max(0, Math.floor(secondsOf(track.at(-1))));
  const fractionOf = (atS: number) => (atS - firstS) / (lastS - firstS);
  const show = (atS: number) => setSeconds(clamp(Math.round(atS), firstS, lastS));

  const [playing, setPlaying] = useState(false);
  if (playing && seconds >= lastS) setPlaying(false);
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => setSeconds((atS) => Math.min(lastS, atS + 1)), STEP_MS);
    return () => clearInterval(timer);
  }, [playing, lastS]);
  const play = () => {
    if (seconds === 0 || seconds >= lastS) show(PLAY_FROM_S);
    setPlaying(true);
  };

  const timeMs = gunMs + seconds * SECOND_MS;
  const bow = sampleAt(track, timeMs);
  const distanceM = (bow && lineFrame(start)?.toLine(bow).distanceM) ?? null;
  const scene = {
    pin,
    committeeBoat,
    boat: bow && { bow, headingDeg: bow.headingDeg, lengthM: boatLengthM },
    track: track.filter((sample) => sample.timeMs <= timeMs),
    twdDeg: bow?.twdDeg,
    started: seconds >= (start.result.lateS ?? Infinity),
  };
  return (
    <Section padded>
      <LineUp scene={scene} style={styles.picture} />
      <View style={styles.figures}>
        <Stat label="Time" value={fromGun(seconds)} />
        <Stat
          label={distanceM !== null && distanceM < 0 ? "Past the line" : "To the line"}
          value={distanceM === null ? DASH : `${format.number(Math.abs(distanceM))} m`}
        />
        <Stat label="SOG" value={format.speed(bow?.sogKn)} />
      </View>
      <View style={styles.player}>
        <IconButton
          icon={playing ? "pause" : "play"}
          label={playing ? "Pause" : "Play"}
          tone="accent"
          onPress={playing ? () => setPlaying(false) : play}
        />
        <View style={styles.track}>
          <TimeTrack
            label="Replay time"
            fraction={fractionOf(seconds)}
            ticks={[fractionOf(0)]}
            valueText={fromGun(seconds)}
            onSlide={(fraction) => show(firstS + fraction * (lastS - firstS))}
            onStep={(direction) => show(seconds + direction)}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { height: 240 },
  player: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
