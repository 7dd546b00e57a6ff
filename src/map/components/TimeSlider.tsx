import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { TimeTrack } from "@/map/components/TimeTrack";
import { chartTime, showPresent, showTime } from "@/map/time";
import { fractionAlong, playAlong, stepAlong, timeAlong, type Timeline } from "@/map/timeline";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { TOUCH_SIZE } from "@/ui/theme";

const PLAY_FRAME_MS = 140;

/** `compact` is one row, for the strip of chart above a sheet. */
export function TimeSlider({ times, compact }: { times: Timeline; compact: boolean }) {
  const format = useFormat();
  const { timeMs, followsClock } = useSnapshot(chartTime);
  const [playing, setPlaying] = useState(false);
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => showTime(playAlong(times, chartTime.timeMs)), PLAY_FRAME_MS);
    return () => clearInterval(timer);
  }, [playing, times]);

  const stopAt = (time: number | "now") => {
    setPlaying(false);
    if (time === "now") showPresent();
    else showTime(time);
  };
  const step = (direction: 1 | -1) => stopAt(stepAlong(times, chartTime.timeMs, direction));

  const [, ...laterDays] = format.days(times[0], times[times.length - 1]);
  const midnights = laterDays.map(({ from }) => fractionAlong(times, from));

  return (
    <View>
      {!compact && (
        <View style={styles.row}>
          <IconButton icon="previous" label="Earlier" onPress={() => step(-1)} />
          <IconButton icon="next" label="Later" onPress={() => step(1)} />
          <Text variant="heading" tabular testID="slider-time" style={styles.time}>
            {format.dateTime(timeMs)}
          </Text>
          <Pressable
            role="button"
            disabled={followsClock}
            onPress={() => stopAt("now")}
            style={({ pressed }) => [styles.now, { opacity: pressed ? 0.5 : 1 }]}
          >
            <Text variant="caption" bold tone={followsClock ? "secondary" : "accent"}>
              Now
            </Text>
          </Pressable>
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={playing ? "pause" : "play"}
          label={playing ? "Pause" : "Play"}
          tone="accent"
          onPress={() => setPlaying(!playing)}
        />
        <View style={styles.track}>
          <TimeTrack
            fraction={fractionAlong(times, timeMs)}
            ticks={midnights.length <= 40 ? midnights : []}
            valueText={format.dateTime(timeMs)}
            onSlide={(fraction) => stopAt(timeAlong(times, fraction))}
            onStep={step}
          />
        </View>
        {compact && (
          <Text variant="caption" bold tabular style={styles.shortTime}>
            {format.dateTime(timeMs).replace(/ (?=\d+:)/, "\n")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  time: { flex: 1, textAlign: "center", userSelect: "none" },
  shortTime: { width: 104, textAlign: "center", userSelect: "none" },
  now: { width: 52, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  track: { flex: 1, marginHorizontal: 4 },
});
