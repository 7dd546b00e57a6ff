import { useSnapshot } from "valtio";

import { useFormat } from "@/settings/hooks/useFormat";
import { storageFaults } from "@/settings/persisted";
import { endIsOld, startLine, swapEnds } from "@/startline/line";
import { liveStart } from "@/startline/live";
import { Notice } from "@/ui/Notice";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";

/** Whatever makes the line doubtful. */
export function LineNotices() {
  const format = useFormat();
  const { pin, committeeBoat } = useSnapshot(startLine);
  const { reversed, endsCoincide, line } = useSnapshot(liveStart);
  const fault = useSnapshot(storageFaults).startLine;
  const nowMs = useNow(MINUTE_MS);
  return (
    <>
      {!!fault && <Notice tone="danger" text={`The line may not survive a restart: ${fault}`} />}
      {endsCoincide && <Notice tone="danger" text="Both ends are in one place. Ping one again." />}
      {line?.warning && (
        <Notice
          tone="warning"
          text={`The line is ${format.distance(line.lengthM)} long. Check its ends.`}
        />
      )}
      {(endIsOld(pin, nowMs) || endIsOld(committeeBoat, nowMs)) && (
        <Notice tone="warning" text="This line is old. Ping its ends again." />
      )}
      {reversed && (
        <Notice tone="warning" text="The ends look reversed. Swap them" onPress={swapEnds} />
      )}
    </>
  );
}
