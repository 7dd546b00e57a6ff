import { useEffect } from "react";

import { chartReader } from "@/charts/library/store";
import { AdminKeySection } from "@/charts/s63/components/AdminKeySection";
import { LostIdentityBanner } from "@/charts/s63/components/LostIdentityBanner";
import { PermitList } from "@/charts/s63/components/PermitList";
import { UserPermitSection } from "@/charts/s63/components/UserPermitSection";
import { ensureIdentity } from "@/charts/s63/identity";
import { ImportBanner } from "@/files/components/ImportBanner";
import { pickAndImport } from "@/files/imports";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

const importPermits = () => void pickAndImport(chartReader.kind);

export function PermitsSheet() {
  useEffect(() => void ensureIdentity(), []);
  return (
    <Sheet
      title="Chart permits"
      detent="full"
      parent="/charts"
      footer={<Button title="Import a permit file" icon="import" onPress={importPermits} />}
    >
      <ImportBanner />
      <LostIdentityBanner />
      <UserPermitSection />
      <PermitList />
      <AdminKeySection />
    </Sheet>
  );
}
