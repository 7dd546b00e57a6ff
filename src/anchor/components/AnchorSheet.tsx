import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { AnchorFigures } from "@/anchor/components/AnchorFigures";
import { AnchorPlacing } from "@/anchor/components/AnchorPlacing";
import { AnchorRadius } from "@/anchor/components/AnchorRadius";
import { AnchorWarnings } from "@/anchor/components/AnchorWarnings";
import { attempt } from "@/anchor/faults";
import { showAnchorage, showWholeAnchorage } from "@/anchor/showAnchorage";
import { anchorWatch, armWatch, disarmWatch } from "@/anchor/store";
import { siren } from "@/platform/siren";
import { wantInternalGps } from "@/position/sources/store";
import { boatData } from "@/position/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

/** Lets the sailor finish typing a radius. */
const FRAME_AFTER_MS = 400;

export function AnchorSheet() {
  const { anchor, radiusM, state } = useSnapshot(anchorWatch);
  const [typedM, setTypedM] = useState<number | null>(radiusM);
  const { simulated } = useSnapshot(boatData);
  const off = state === "off";

  // "Drop at the boat" needs a position before any watch is armed.
  useEffect(() => {
    wantInternalGps("anchoring", true);
    return () => wantInternalGps("anchoring", false);
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => showAnchorage(), FRAME_AFTER_MS);
    return () => clearTimeout(timer);
  }, [anchor, radiusM]);
  // Left where the sheet had pushed it, the circle would lie under the watch's own notices.
  useEffect(() => () => void (anchorWatch.state !== "off" && showWholeAnchorage()), []);

  const footer = off ? (
    <Button title="Arm the alarm" disabled={!anchor || typedM === null} onPress={armWatch} />
  ) : (
    <ConfirmButton title="Disarm" confirmTitle="Stop the watch" onConfirm={disarmWatch} />
  );
  return (
    // Arming starts the sheet afresh at its top, where the figures and warnings are.
    <Sheet key={String(off)} title={off ? "Anchor alarm" : "Anchor alarm: armed"} footer={footer}>
      {simulated && (
        <Banner
          tone="warning"
          title="Practice"
          message="This watches the simulated boat, not yours, and ends with the simulation."
        />
      )}
      {!off && <AnchorFigures />}
      {!off && <AnchorWarnings />}
      <AnchorPlacing />
      {off && <AnchorWarnings />}
      <AnchorRadius typedM={typedM} onType={setTypedM} />
      {off && anchor && <AnchorFigures />}
      <Section footer="It rings after 3 fixes in a row outside the circle, or 60 seconds without a fix.">
        <Row
          icon="play"
          title="Test the sound"
          tone="accent"
          onPress={() => attempt("sound", () => siren.test())}
        />
      </Section>
    </Sheet>
  );
}
