import { FullTier } from "@/account/components/FullTier";
import { HarbourSheet } from "@/charts/harbour/components/HarbourSheet";

export default function GatedHarbourSheet() {
  return (
    <FullTier feature="harbourCharts">
      <HarbourSheet />
    </FullTier>
  );
}
