import { use, useId, useLayoutEffect } from "react";

import { noticeBoard, type NoticeProps, PostsNotices } from "@/ui/noticeBoard";
import { NoticePill } from "@/ui/NoticePill";

/** A short standing message. Over the chart, `NoticeStack` decides where it shows. */
export function Notice(props: NoticeProps) {
  return use(PostsNotices) ? <Posted {...props} /> : <NoticePill {...props} />;
}

function Posted({ text, tone = "info", stays, onPress }: NoticeProps) {
  const id = useId();
  useLayoutEffect(() => {
    noticeBoard[id] = { text, tone, stays, onPress };
  }, [id, text, tone, stays, onPress]);
  useLayoutEffect(() => () => void delete noticeBoard[id], [id]);
  return null;
}
