import { useSnapshot } from "valtio";

import { whenAllowed } from "@/account/gate";
import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";
import { transferQueue } from "@/transfers/queue";
import { IconButton } from "@/ui/IconButton";
import { pastOrders } from "@/weather/download/requests";
import { askAgain, isArriving, isSuperseded } from "@/weather/greatCircle/ask/again";
import type { PastCorridor } from "@/weather/greatCircle/ask/corridorTransfers";
import type { GribFile } from "@/weather/gribFiles";
import { weatherLibrary } from "@/weather/store";

export function AskAgainButton({ file }: { file: GribFile }) {
  const orders = useSnapshot(pastOrders) as Record<string, PastCorridor | undefined>;
  const aboard = useSnapshot(weatherLibrary).files.flatMap(({ id }) => orders[id] ?? []);
  const past = orders[file.id];
  const { transfers } = useSnapshot(transferQueue);
  if (!past || isArriving(past, transfers) || isSuperseded(past, aboard)) return null;
  const ask = () => askAgain(past).catch((error) => reportProblem(file.name, messageOf(error)));
  return (
    <IconButton
      icon="retry"
      label={`Ask again from the boat for ${file.name}`}
      onPress={() => whenAllowed("greatCircle", ask)}
    />
  );
}
