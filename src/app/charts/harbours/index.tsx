import { FullTier } from "@/account/components/FullTier";
import { HarbourBrowserSheet } from "@/charts/harbour/components/HarbourBrowserSheet";

export default function GatedHarbourBrowserSheet() {
  return (
    <FullTier feature="harbourCharts">
      <HarbourBrowserSheet />
    </FullTier>
  );
}
