import { useSnapshot } from "valtio";
import {
  BURN_RULES,
  type BurnRule,
  chooseDisplay,
  displayChoice,
} from "@/startline/display/choice";
import { crossingWords, formatGap, formatSeconds, timesBy } from "@/startline/display/readout";
import type { StartSolution } from "@/startline/engine/types";
import { useSolution } from "@/startline/hooks/useSolution";
import { END_NAMES, END_TITLES } from "@/startline/line";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { DASH, isKnown, type Reading } from "@/units/missing";

const UNITS = [
  { value: false, label: "Metres" },
  { value: true, label: "Lengths" },
];

const metres = (value: Reading) => (isKnown(value) ? `${formatGap(value)} m` : DASH);

function detailOf(rule: BurnRule, solution: StartSolution | null): string | undefined {
  if (!solution) return undefined;
  const { timeToLineS } = timesBy(rule, solution);
  const time = isKnown(timeToLineS) ? `${formatSeconds(timeToLineS)} to the line\n` : "";
  if (rule === "direct") return `${time}Distance ÷ SOG, whatever the course`;
  const way = rule === "course" ? solution.onCourse : solution.closeHauled?.[rule];
  if (way === undefined) return "Needs a wind and a close-hauled speed";
  return time + crossingWords(way ?? { alongLineM: null }, solution.lineLengthM);
}

/** Every way of reaching the line side by side, and the choice of the large one. */
export function FiguresSheet() {
  const choice = useSnapshot(displayChoice);
  const { solution } = useSolution();
  const atGunM = solution?.distanceAtGunM;
  return (
    <Sheet title="Start figures" detent="full">
      <Section title="Time to burn" footer="Tap one to make it the large figure. Minus is late.">
        {(Object.keys(BURN_RULES) as BurnRule[]).map((rule) => (
          <Row
            key={rule}
            role="radio"
            aria-checked={rule === choice.rule}
            title={BURN_RULES[rule]}
            subtitle={detailOf(rule, solution)}
            value={formatSeconds(timesBy(rule, solution).timeToBurnS)}
            onPress={() => chooseDisplay({ rule })}
          >
            {rule === choice.rule && <Icon name="check" size={20} tone="accent" />}
          </Row>
        ))}
      </Section>
      <Section>
        {END_NAMES.map((name) => (
          <Row
            key={name}
            title={`To the ${END_TITLES[name]}`}
            subtitle={metres(solution?.toEnds[name].distanceM)}
            value={formatSeconds(solution?.toEnds[name].timeS)}
          />
        ))}
        <Row
          title="At the gun, on this course"
          value={
            isKnown(atGunM) ? `${metres(Math.abs(atGunM))} ${atGunM < 0 ? "over" : "short"}` : DASH
          }
        />
        <Row title="Line length" value={metres(solution?.lineLengthM)} />
        <ChoiceRow
          title="Distance in"
          options={UNITS}
          value={choice.inLengths}
          onChange={(inLengths) => chooseDisplay({ inLengths })}
        />
      </Section>
    </Sheet>
  );
}
