import { decryptCell } from "@/charts/s63/scheme/decrypt";
import { readPublicKey } from "@/charts/s63/scheme/keys";
import { cellKeys, readPermitFile } from "@/charts/s63/scheme/permits";
import { verifySignature } from "@/charts/s63/scheme/signature";
import { userPermit } from "@/charts/s63/scheme/userPermit";
import { runJob } from "@/jobs/runner";

import {
  encryptCell,
  permitFile,
  permitLine,
  signatureFile,
  TEST_HW_ID,
  testAdminKeyFile,
} from "../../../tests/support/s63";
import { expectSame } from "../expect";

export default async function checkS63(): Promise<void> {
  expectSame(
    "S-63 user permit",
    userPermit("12348", "98765", "01"),
    "73871727080876A07E450C043031",
  );
  const encrypted = encryptCell(Uint8Array.of(1, 2, 3));
  await runJob(
    verifySignature(encrypted, signatureFile(encrypted), readPublicKey(testAdminKeyFile())),
  );
  const [permit] = readPermitFile(permitFile([permitLine("XX5TEST1")])).permits;
  const plain = await runJob(decryptCell(encrypted, cellKeys(permit, TEST_HW_ID)));
  expectSame("S-63 cell", [...plain], [1, 2, 3]);
}
