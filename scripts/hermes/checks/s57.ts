import { readCell } from "@/charts/s57/read/readCell";
import { runJob } from "@/jobs/runner";

import { attributeField, boxRing, featureId, s57File, writeCell } from "@/charts/s57/write";
import { expectSame } from "../expect";

export default async function checkS57(): Promise<void> {
  const base = writeCell([
    { class: "DEPARE", rings: [boxRing(179, 1, -179, 2)] },
    { class: "WRECKS", point: [-179.5, 1.5], national: { NOBJNM: "Чайка" } },
  ]);
  const change = [featureId(2, "WRECKS", 1, 2, 3), attributeField("ATTF", { VALSOU: 4.2 })];
  const cell = await runJob(readCell(base, [s57File([change], { update: 1 })]));
  expectSame("S-57 bounds", cell.bbox, [1, 179, 2, -179]);
  expectSame("S-57 wreck", cell.search(-179.6, 1.4, -179.4, 1.6)[1].attributes, {
    NOBJNM: "Чайка",
    VALSOU: "4.2",
  });
}
