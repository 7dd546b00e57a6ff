import { useCallback } from "react";
import { Image } from "react-native";

import type { ChartInfo } from "@/charts/chart";
import { openChartFile } from "@/charts/library/store";
import { readAttachment } from "@/charts/pick/attachments";
import { loadGraphics } from "@/map/hooks/loadGraphics";
import { Banner } from "@/ui/Banner";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";
import { useJob } from "@/ui/useJob";

/** A note or a picture that came with a chart. */
export function AttachmentView({ chart, name }: { chart: ChartInfo; name: string }) {
  const { name: theme, colors } = useAppearance();
  // In the dark, a picture's white is no brighter than the text beside it.
  const tint = theme === "day" ? undefined : colors.secondary;
  const { value, error } = useJob(
    useCallback(
      () => readAttachment(chart, name, openChartFile, loadGraphics, tint),
      [chart, name, tint],
    ),
  );
  if (error) return <Banner tone="warning" message={error} />;
  return (
    <Section title={value?.kind === "picture" ? "Picture" : "Note"} footer={name} padded>
      {value?.kind === "picture" ? (
        <Image
          aria-label={`Picture ${name}`}
          source={{ uri: value.uri }}
          resizeMode="contain"
          style={{ width: "100%", aspectRatio: value.width / value.height }}
        />
      ) : (
        <Text selectable>{value?.text ?? "Opening…"}</Text>
      )}
    </Section>
  );
}
