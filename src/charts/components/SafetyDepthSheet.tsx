import { SafetyDepthSection } from "@/charts/components/SafetyDepthSection";
import { Sheet } from "@/ui/Sheet";

export function SafetyDepthSheet() {
  return (
    <Sheet title="Safety depth">
      <SafetyDepthSection />
    </Sheet>
  );
}
