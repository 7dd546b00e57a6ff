import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { foldNotices, noticeBoard, postedOn, PostsNotices } from "@/ui/noticeBoard";
import { NoticePill } from "@/ui/NoticePill";
import { spacing } from "@/ui/theme";

/** Gathers the notices within it and shows all but the dangers. Past `room`, some fold away. */
export function NoticeStack({ room, children }: { room: number; children: ReactNode }) {
  return (
    <>
      <LesserNotices room={room} />
      <PostsNotices value>{children}</PostsNotices>
    </>
  );
}

function LesserNotices({ room }: { room: number }) {
  const { shown, folded } = foldNotices(postedOn(useSnapshot(noticeBoard)), room);
  const [open, setOpen] = useState(false);
  if (open && folded.length === 0) setOpen(false);
  const pillsOf = (notices: typeof shown) =>
    notices.map(({ id, ...notice }) => (
      <NoticePill key={id} {...notice} slim quiet={notice.tone === "info" && !notice.stays} />
    ));
  const pills = (
    <View style={styles.flow}>
      {pillsOf(shown)}
      {folded.length > 0 && (
        <NoticePill
          slim
          quiet={folded[0].tone === "info"}
          tone={folded[0].tone}
          text={open ? "Fewer" : `${folded.length} more`}
          hint={open ? "collapse" : "expand"}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && pillsOf(folded)}
    </View>
  );
  // Only when open, since a scrolling view takes the touches that are meant for the chart.
  return open ? <ScrollView style={styles.scroll}>{pills}</ScrollView> : pills;
}

const styles = StyleSheet.create({
  flow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xs,
    pointerEvents: "box-none",
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
});
