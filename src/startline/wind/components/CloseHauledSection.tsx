import { useSnapshot } from "valtio";
import { polarChoice, polarWithId } from "@/boat/polar/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { changeWindChoice, recordCloseHauled, typeWindSpeed } from "@/startline/wind/actions";
import { windChoice } from "@/startline/wind/choice";
import { FigureField } from "@/startline/wind/components/FigureField";
import { Inset } from "@/startline/wind/components/Inset";
import { TakeButton } from "@/startline/wind/components/TakeButton";
import { startPerformance } from "@/startline/wind/store";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

export function CloseHauledSection() {
  const format = useFormat();
  const choice = useSnapshot(windChoice, { sync: true });
  const { targetKn, twaDeg, source } = useSnapshot(startPerformance);
  const polar = polarWithId(useSnapshot(polarChoice).polarId);
  const wantsPolar = !!polar && choice.usesPolar;
  const isOwn = source === "own";
  const origin = isOwn ? "your own figures" : "the polar";
  const footer = [
    targetKn === null
      ? "There are no close-hauled times without a speed."
      : `${format.speed(targetKn)} at ${format.number(twaDeg)}° to the wind, from ${origin}.`,
    wantsPolar && isOwn && "The polar needs a wind speed.",
    !polar && "A polar can be chosen under Boat.",
  ];
  const required = (figure: "twaDeg" | "turnRateDegS" | "accelTauS", label: string) => (
    <FigureField
      figure={figure}
      label={label}
      value={choice[figure]}
      onChange={(value) => value !== null && changeWindChoice({ [figure]: value })}
    />
  );
  return (
    <>
      <Section title="Close-hauled" footer={footer.filter(Boolean).join(" ")}>
        {polar && (
          <SwitchRow
            title="Use the polar"
            subtitle={polar.name}
            value={choice.usesPolar}
            onChange={(usesPolar) => changeWindChoice({ usesPolar })}
          />
        )}
        {wantsPolar && (choice.source === "headToWind" || choice.source === "tacks") && (
          <FigureField
            figure="twsKn"
            label="Wind speed for the polar"
            value={choice.twsKn}
            onChange={typeWindSpeed}
          />
        )}
        {isOwn && (
          <FigureField
            figure="targetKn"
            label="Boat speed"
            value={choice.targetKn}
            onChange={(value) => changeWindChoice({ targetKn: value })}
          />
        )}
        {isOwn && required("twaDeg", "True wind angle")}
        <Inset>
          <TakeButton title="Record as sailing now" take={recordCloseHauled} />
        </Inset>
      </Section>
      <Section
        title="Handling"
        footer="Acceleration is the time to gain about two thirds of the missing speed."
      >
        {required("turnRateDegS", "Rate of turn")}
        {required("accelTauS", "Acceleration")}
      </Section>
    </>
  );
}
