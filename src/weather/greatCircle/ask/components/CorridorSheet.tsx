import { router } from "expo-router";
import { useState } from "react";
import { useSnapshot } from "valtio";

import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { polarChoice, polarWithId } from "@/boat/polar/store";
import { messageOf } from "@/bytes/errors";
import { sizeObjection } from "@/transfers/satellite/airtime";
import { satelliteLink } from "@/transfers/satellite/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";
import { NoModelsBanner } from "@/weather/download/components/NoModelsBanner";
import { useModels } from "@/weather/download/hooks/useModels";
import { ContentSections } from "@/weather/greatCircle/ask/components/ContentSections";
import { FollowSection } from "@/weather/greatCircle/ask/components/FollowSection";
import { QuoteLines } from "@/weather/greatCircle/ask/components/QuoteLines";
import { TrackSection } from "@/weather/greatCircle/ask/components/TrackSection";
import { downloadCorridor } from "@/weather/greatCircle/ask/corridorTransfers";
import { changeDraft, corridorDraft } from "@/weather/greatCircle/ask/draft";
import { useDraftOnChart } from "@/weather/greatCircle/ask/hooks/useDraftOnChart";
import { useQuote } from "@/weather/greatCircle/ask/hooks/useQuote";
import { chainOf, orderOf } from "@/weather/greatCircle/ask/order";
import { suggestedSpeedsKn } from "@/weather/greatCircle/ask/speeds";
import { destinationOf } from "@/weather/greatCircle/ask/track";
import { corridorLengthM } from "@/weather/greatCircle/corridor";

/** "Now" is part of the order, so each tick of this clock asks for a new quote. */
const CLOCK_MS = 10 * MINUTE_MS;
const CAP_KB = MAX_SATELLITE_BYTES / 1000;

export function CorridorSheet() {
  const nowMs = useNow(CLOCK_MS);
  const draft = useSnapshot(corridorDraft);
  const { isLinkBad } = useDraftOnChart();
  const { models, problem, askAgain } = useModels();
  const polar = polarWithId(useSnapshot(polarChoice).polarId) ?? GENERIC_POLARS[0];
  const speedsKn = suggestedSpeedsKn(polar);
  const [failure, setFailure] = useState<string>();

  const chain = chainOf(draft, models ?? []);
  const form = chain.length > 0 ? orderOf(draft, chain, { nowMs, speedsKn }) : {};
  const { order } = form;
  const quote = useQuote(order, chain, useSnapshot(satelliteLink).on);
  const size = quote?.size;
  const overCap = size && sizeObjection(order?.maxBytes ?? size.bytes);
  const objection = form.objection ?? quote?.objection ?? overCap;

  const start = async () => {
    if (!order || !size) return;
    const name = `${chain[0].name} to ${destinationOf(order.corridor.via)}`;
    try {
      if (await downloadCorridor(name, order, size.bytes)) router.dismissTo("/weather");
    } catch (error) {
      setFailure(`The download could not be queued. ${messageOf(error)}`);
    }
  };
  const footer = models && (
    <>
      {draft.via.length < 2 ? (
        <Text role="status" tone="accent">
          Tap the chart at your {draft.via.length === 0 ? "start" : "destination"}.
        </Text>
      ) : (
        <QuoteLines
          lengthM={corridorLengthM(draft)}
          size={size}
          shortfall={quote?.shortfall}
          objection={objection ?? failure}
        />
      )}
      {overCap ? (
        <Button
          title={`Fit it into ${CAP_KB} kB`}
          variant="secondary"
          onPress={() => changeDraft({ fitsBudget: true, budgetKb: CAP_KB })}
        />
      ) : (
        <Button
          title="Download corridor"
          icon="download"
          disabled={!size || !!objection}
          onPress={start}
        />
      )}
    </>
  );

  return (
    <Sheet title="Great-circle file" parent="/weather" footer={footer}>
      <NoModelsBanner problem={problem} onRetry={askAgain} />
      {isLinkBad && draft.via.length === 0 && (
        <Banner tone="warning" message="The link's track could not be read. Draw it instead." />
      )}
      {chain[0]?.isSample && (
        <Banner tone="warning" message="Sample: made-up weather, not for navigation." />
      )}
      <TrackSection />
      <FollowSection nowMs={nowMs} polarName={polar.name} suggestedKn={speedsKn} />
      {!models && !problem && <Text tone="secondary">Asking the server for its models…</Text>}
      {models && chain.length > 0 && (
        <ContentSections models={models} chain={chain} summary={quote?.summary} />
      )}
    </Sheet>
  );
}
