import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useMarkedPlace } from "@/map/hooks/useChartFocus";
import { chartTime, showTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { nearestIndex } from "@/ui/plot/geometry";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { formatQuantity } from "@/units/quantities";
import { ColourBar } from "@/weather/components/ColourBar";
import { quantityTitle, quantityUnit } from "@/weather/display";
import type { Corridor } from "@/weather/greatCircle/corridor";
import { PassagePlot } from "@/weather/greatCircle/passage/components/PassagePlot";
import { PASSAGE_QUANTITIES, type PassageProfile } from "@/weather/greatCircle/passage/profile";
import {
  arrivalMs,
  expectedPace,
  mostOnTheWay,
  sailedM,
} from "@/weather/greatCircle/passage/progress";
import { FIXED_SCALES } from "@/weather/layers/scales";

const SPEEDS_KN = [3, 4, 5, 6, 7, 8, 10, 12, 15, 20];

export function PassageView({
  profile,
  corridor,
}: {
  profile: PassageProfile;
  corridor: Corridor;
}) {
  const format = useFormat();
  const { timeMs } = useSnapshot(chartTime);
  const { times, distancesM, values } = profile;
  const present = PASSAGE_QUANTITIES.filter((each) => values[each]);
  const [quantity, setQuantity] = useState(present[0]);
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<{ timeMs: number; place: number }>();
  const [usual] = useState(() => expectedPace(corridor, times[0]));
  const [pace, setPace] = useState(usual);
  const bounds = useMemo(
    () => corridor.speedRangeKn?.map((speedKn) => ({ ...usual, speedKn })) ?? [],
    [corridor, usual],
  );

  const lengthM = distancesM[distancesM.length - 1];
  const isCovered = timeMs >= times[0] && timeMs <= times[times.length - 1];
  const column = isCovered ? nearestIndex(times, timeMs) : -1;
  const atMs = times[column] ?? timeMs;
  // Once the slider moves on, the reading goes back to the boat.
  const isTouched = touched?.timeMs === timeMs;
  const place = isTouched ? touched.place : nearestIndex(distancesM, sailedM(pace, atMs, lengthM));
  useMarkedPlace(profile.places[place]);

  const scale = FIXED_SCALES[quantity];
  const unit = quantityUnit(quantity, format.units);
  const value = values[quantity]?.[column]?.[place] ?? NaN;
  const fromDeg = quantity === "wind" ? profile.windFromDeg[column]?.[place] : NaN;
  const reading = Number.isNaN(value)
    ? "No data"
    : formatQuantity(value, unit) + (fromDeg >= 0 ? ` from ${format.bearing(fromDeg)}` : "");
  const most = mostOnTheWay(profile, quantity, pace);
  const speeds = [...new Set([...SPEEDS_KN, usual.speedKn])].sort((a, b) => a - b);
  const key = [
    `Distance along the track in ${format.units.distance.symbol}, against time.`,
    `The line is the boat at ${format.speed(pace.speedKn)}.`,
    bounds.length > 0 &&
      `Dashed: ${bounds.map((each) => format.speed(each.speedKn)).join(" and ")}.`,
    "Hatched: no data.",
  ];
  return (
    <>
      {present.length > 1 && (
        <Segments
          title="Show"
          options={present.map((each) => ({ value: each, label: quantityTitle(each) }))}
          value={quantity}
          onChange={setQuantity}
        />
      )}
      <Section padded footer={key.filter(Boolean).join(" ")}>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.stack}>
          <View>
            <Text variant="heading" tabular>
              {reading}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {`${format.dateTime(atMs)}, ${format.range(distancesM[place])} along`}
            </Text>
          </View>
          {scale && width > 0 && (
            <>
              <PassagePlot
                {...{ profile, quantity, scale, pace, bounds, width, atMs, place }}
                onTouch={(toMs, at) => {
                  setTouched({ timeMs: toMs, place: at });
                  showTime(toMs);
                }}
              />
              <ColourBar title={quantityTitle(quantity)} scale={scale} unit={unit} />
            </>
          )}
        </View>
      </Section>
      <Section title="Expected progress">
        <ChoiceRow
          title="Speed along the track"
          options={speeds.map((each) => ({ value: each, label: format.speed(each) }))}
          value={pace.speedKn}
          onChange={(speedKn) => setPace({ ...usual, speedKn })}
        />
        <Row title="Departure" value={format.dateTime(pace.departureMs)} />
        <Row title="Arrival" value={format.dateTime(arrivalMs(pace, lengthM))} />
        {quantity !== "pressure" && (
          <Row
            title={`${quantityTitle(quantity)} on the way`}
            value={`up to ${formatQuantity(most.value, unit)}`}
            subtitle={most.isWhole ? undefined : "The file covers only part of the way."}
          />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
