import { View } from "react-native";

import { useFormat } from "@/settings/hooks/useFormat";
import { airtimeOf } from "@/transfers/satellite/airtime";
import { Text } from "@/ui/Text";
import type { Quote } from "@/weather/greatCircle/ask/hooks/useQuote";

interface Props {
  lengthM: number;
  size: Quote["size"];
  shortfall?: string;
  objection?: string;
}

export function QuoteLines({ lengthM, size, shortfall, objection }: Props) {
  const format = useFormat();
  const figures = [format.distance(lengthM)];
  let detail = "Working out the size…";
  if (size) {
    const { bytes, boxBytes, isExact } = size;
    const savedPercent = Math.floor(100 * (1 - bytes / boxBytes));
    const box = `a box of ${format.fileSize(boxBytes)}`;
    figures.push(`${isExact ? "" : "about "}${format.fileSize(bytes)}`);
    figures.push(`${airtimeOf(bytes).minutes} min airtime`);
    detail = savedPercent > 0 ? `${savedPercent}% less than ${box}` : `No saving on ${box}`;
  }
  return (
    <View role="status">
      <Text bold tabular>
        {figures.join(" · ")}
      </Text>
      <Text
        variant="caption"
        tone={objection ? "danger" : shortfall ? "warning" : "secondary"}
        tabular
      >
        {objection ?? shortfall ?? detail}
      </Text>
    </View>
  );
}
