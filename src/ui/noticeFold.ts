import { createContext, use, useLayoutEffect } from "react";

export interface NoticeFold {
  isFolded: boolean;
  /** Counts a notice until the returned function is called. */
  count: (stays: boolean) => () => void;
}

export const NoticeFoldContext = createContext<NoticeFold | null>(null);

/** Whether the `NoticeStack` round a notice, if there is one, has put it away. */
export function useIsFolded(stays: boolean): boolean {
  const { isFolded = false, count } = use(NoticeFoldContext) ?? {};
  useLayoutEffect(() => count?.(stays), [count, stays]);
  return isFolded && !stays;
}
