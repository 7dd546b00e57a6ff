import { useSnapshot } from "valtio";

import { Banner } from "@/ui/Banner";
import { corridorNews } from "@/weather/greatCircle/ask/corridorTransfers";

const dismiss = () => (corridorNews.message = null);

export function CorridorNews() {
  const { message } = useSnapshot(corridorNews);
  return message && <Banner message={message} action={{ title: "OK", onPress: dismiss }} />;
}
