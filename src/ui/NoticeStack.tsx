import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useSnapshot } from "valtio";

import { Notice } from "@/ui/Notice";
import { NoticeFoldContext } from "@/ui/noticeFold";
import { sheetCover } from "@/ui/sheetCover";

/** More would fill the strip of chart above a sheet, where the sailor may need to tap. */
const MOST_ABOVE_SHEET = 4;

/** Above a sheet, a crowd of notices folds down to its dangers. The bare chart shows them all. */
export function NoticeStack({ children }: { children: ReactNode }) {
  const { bottom } = useSnapshot(sheetCover);
  const [{ all, lesser }, setTally] = useState({ all: 0, lesser: 0 });
  const count = useCallback((stays: boolean) => {
    const add = (by: number) =>
      setTally((old) => ({ all: old.all + by, lesser: old.lesser + (stays ? 0 : by) }));
    add(1);
    return () => add(-1);
  }, []);
  const isFolded = bottom > 0 && all > MOST_ABOVE_SHEET && lesser > 1;
  const fold = useMemo(() => ({ isFolded, count }), [isFolded, count]);
  return (
    <>
      <NoticeFoldContext value={fold}>{children}</NoticeFoldContext>
      {isFolded && <Notice tone="warning" text={`${lesser} notices: close the sheet to read`} />}
    </>
  );
}
