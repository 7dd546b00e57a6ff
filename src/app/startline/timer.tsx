import { FullTier } from "@/account/components/FullTier";
import { TimerSheet } from "@/startline/components/TimerSheet";

export default function TimerRoute() {
  return (
    <FullTier feature="startLine">
      <TimerSheet />
    </FullTier>
  );
}
