import { FullTier } from "@/account/components/FullTier";
import { HarbourStorageSheet } from "@/charts/harbour/components/HarbourStorageSheet";

export default function GatedHarbourStorageSheet() {
  return (
    <FullTier feature="harbourCharts">
      <HarbourStorageSheet />
    </FullTier>
  );
}
