import { createContext } from "react";
import { proxy } from "valtio";

export interface NoticeProps {
  text: string;
  tone?: "info" | "warning" | "danger";
  /** Keeps it from being folded away, as a danger is kept. */
  stays?: boolean;
  onPress?: () => void;
}

/** True where a notice is posted on the board instead of being drawn in place. */
export const PostsNotices = createContext(false);

/** The chart's notices, oldest first. */
export const noticeBoard = proxy<Record<string, NoticeProps>>({});

/** Dangers move onto a sheet or a screen that would hide them. */
export const dangerPlace = proxy({ on: "chart" as "chart" | "sheet" | "screen" });

export const postedOn = (board: Readonly<Record<string, NoticeProps>>) =>
  Object.entries(board).map(([id, notice]) => ({ id, ...notice }));

/**
 * Parts all but the dangers into those on show and those behind a count, warnings first. Dangers
 * and notices that stay take their share of `room`, even if that is all of it.
 */
export function foldNotices<T extends NoticeProps>(all: readonly T[], room: number) {
  const lesser = ["warning", "info"].flatMap((tone) => all.filter((one) => one.tone === tone));
  const foldable = lesser.filter(({ stays }) => !stays);
  const left = room - (all.length - foldable.length);
  // A count of one would save nothing.
  const fits = foldable.length <= Math.max(1, left);
  const folded = fits ? [] : foldable.slice(Math.max(0, left - 1));
  return { shown: lesser.filter((one) => !folded.includes(one)), folded };
}
