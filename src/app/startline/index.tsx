import { FullTier } from "@/account/components/FullTier";
import { StartScreen } from "@/startline/components/StartScreen";

export default function StartScreenRoute() {
  return (
    <FullTier feature="startLine">
      <StartScreen />
    </FullTier>
  );
}
