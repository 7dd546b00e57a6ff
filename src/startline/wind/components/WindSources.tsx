import { useState } from "react";
import { useSnapshot } from "valtio";
import { InputError } from "@/bytes/errors";
import { useFormat } from "@/settings/hooks/useFormat";
import {
  changeWindChoice,
  firstTack,
  takeForecastWind,
  takeHeadToWind,
  takeTack,
  typeWind,
} from "@/startline/wind/actions";
import { windChoice } from "@/startline/wind/choice";
import { FigureField } from "@/startline/wind/components/FigureField";
import { Inset } from "@/startline/wind/components/Inset";
import { TakeButton } from "@/startline/wind/components/TakeButton";
import { Section } from "@/ui/Section";

export function WindSources() {
  const { source, forecastName, dampingS } = useSnapshot(windChoice);
  const { noted } = useSnapshot(firstTack);
  const format = useFormat();
  const tackTitle = (tack: string, title: string) =>
    noted?.tack === tack ? `${title}: ${format.bearing(noted.deg)}` : title;
  return (
    <>
      <Section
        title="Take the wind"
        footer={
          noted
            ? "Now sail close-hauled on the other tack, and take that within 10 minutes."
            : source === "forecast"
              ? `From ${forecastName}. A forecast is too coarse to trust a small bias.`
              : "Point into the wind, or sail close-hauled and take each tack."
        }
        padded
      >
        <TakeButton title="Head to wind" take={takeHeadToWind} />
        <TakeButton
          title={tackTitle("starboard", "Starboard tack")}
          take={() => takeTack("starboard")}
        />
        <TakeButton title={tackTitle("port", "Port tack")} take={() => takeTack("port")} />
        <TakeButton title="From the forecast" take={takeForecastWind} />
        {source !== "instruments" && (
          <TakeButton
            title="Follow the instruments"
            take={() => changeWindChoice({ source: "instruments" })}
          />
        )}
      </Section>
      <TypedWind />
      {source === "instruments" && (
        <Section title="Instruments" footer="More damping is steadier, and slower to show a shift.">
          <FigureField
            figure="dampingS"
            label="Damping"
            value={dampingS}
            onChange={(value) => value !== null && changeWindChoice({ dampingS: value })}
          />
        </Section>
      )}
    </>
  );
}

/** Applied by a button, so that the 2 and the 24 on the way to 245 are never the wind. */
function TypedWind() {
  const [twdDeg, setTwdDeg] = useState<number | null>(null);
  const [twsKn, setTwsKn] = useState<number | null>(null);
  const apply = () => {
    if (twdDeg !== null) typeWind(twdDeg, twsKn);
    else throw new InputError("Type the direction that the wind blows from.");
  };
  return (
    <Section title="Type the wind">
      <FigureField figure="twdDeg" label="Wind from" value={twdDeg} onChange={setTwdDeg} />
      <FigureField figure="twsKn" label="Wind speed" value={twsKn} onChange={setTwsKn} />
      <Inset>
        <TakeButton title="Use this wind" take={apply} />
      </Inset>
    </Section>
  );
}
