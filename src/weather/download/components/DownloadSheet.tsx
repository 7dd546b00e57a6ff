import { router } from "expo-router";
import { useState } from "react";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { useFormat } from "@/settings/hooks/useFormat";
import { airtimeOf, sizeObjection } from "@/transfers/satellite/airtime";
import { satelliteLink } from "@/transfers/satellite/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";
import { chosenModel, downloadChoice, quoteFor, requestFor } from "@/weather/download/choice";
import { ForecastOptions } from "@/weather/download/components/ForecastOptions";
import { NoModelsBanner } from "@/weather/download/components/NoModelsBanner";
import { boxThisView, useAreaBox } from "@/weather/download/hooks/useAreaBox";
import { useAreaModels } from "@/weather/download/hooks/useModels";
import { orderForecast } from "@/weather/download/order";

export function DownloadSheet() {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const box = useAreaBox();
  const choice = useSnapshot(downloadChoice);
  const { models, problem, askAgain } = useAreaModels();
  const bySatellite = useSnapshot(satelliteLink).on;
  const [failure, setFailure] = useState<string>();

  const model = models && chosenModel(models, choice.model);
  const request = model && box ? requestFor(choice, model, box) : undefined;
  const quote = (model && request && quoteFor(request, model)) ?? {};
  const { sizeBytes = 0, untilMs } = quote;
  const objection = quote.objection ?? sizeObjection(sizeBytes);
  const airtime = bySatellite ? ` · ${airtimeOf(sizeBytes).minutes} min by satellite` : "";
  const isPast = untilMs !== undefined && untilMs < nowMs;
  const start = () =>
    model &&
    request &&
    orderForecast({ name: `${model.name}, ${request.days} d`, request }).then(
      (queued) => queued && router.dismissTo("/weather"),
      (error) => setFailure(`The download could not be queued. ${messageOf(error)}`),
    );

  const footer = request && (
    <>
      <Text
        role="status"
        variant="caption"
        tone={objection || failure || isPast ? "danger" : "secondary"}
        tabular
      >
        {objection ??
          failure ??
          `About ${format.fileSize(sizeBytes)}${airtime} · ${isPast ? "already ended" : "until"} ${format.dateTime(untilMs)}`}
      </Text>
      <Button title="Download forecast" icon="download" disabled={!!objection} onPress={start} />
    </>
  );

  return (
    <Sheet title="Download weather" parent="/weather" footer={footer}>
      <NoModelsBanner problem={problem} onRetry={askAgain} />
      {model?.isSample && (
        <Banner tone="warning" message="Sample: made-up weather, not for navigation." />
      )}
      <Section footer="Drag the corners on the chart.">
        <Row title="Area" subtitle={format.area(box).replace(", ", "\n")}>
          <Button title="This view" variant="secondary" onPress={boxThisView} />
        </Row>
      </Section>
      {!models && !problem && <Text tone="secondary">Asking the server for its models…</Text>}
      {models && model && request && (
        <ForecastOptions models={models} model={model} request={request} />
      )}
    </Sheet>
  );
}
