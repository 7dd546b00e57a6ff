import { z } from "zod";

import { getTestIdentity, issueIdentity } from "@/api/s63";
import { userPermit } from "@/charts/s63/scheme/userPermit";
import { serverModule } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";
import { registerHwId, registerMigrations, TEST_HW_ID } from "@/server/s63/register";

const manufacturer = z
  .object({
    FAIRLEAD_S63_M_ID: z
      .string()
      .regex(/^[0-9A-Za-z]{2}$/, "must be two letters or digits")
      .optional(),
    FAIRLEAD_S63_M_KEY: z
      .string()
      .regex(/^[0-9A-F]{5}$/, "must be five hex digits, in capitals")
      .optional(),
  })
  .refine(
    (given) => !given.FAIRLEAD_S63_M_ID === !given.FAIRLEAD_S63_M_KEY,
    "FAIRLEAD_S63_M_ID and FAIRLEAD_S63_M_KEY must be set together",
  );

export const s63Module = serverModule({
  name: "s63",
  settings: () => manufacturer,
  migrations: registerMigrations,
  start({ db, settings, mode, log, handle }) {
    const { FAIRLEAD_S63_M_ID: mId, FAIRLEAD_S63_M_KEY: mKey } = settings;
    // Anyone can sign in to a local server, so it never uses a real key.
    const test = mode === "local" ? { hwId: TEST_HW_ID, userPermit: null } : null;
    if (!test && !mKey) log.warn("No S-63 manufacturer is set, so no user permit can be issued");

    handle(getTestIdentity, () => ({ identity: test }));
    handle(issueIdentity, async ({ user, c }) => {
      c.header("Cache-Control", "no-store");
      if (test) return test;
      if (!mId || !mKey) {
        throw new Refusal(
          503,
          "This server cannot issue user permits: its operator has not set a manufacturer's ID and key from the IHO.",
        );
      }
      const hwId = await registerHwId(db, user.id);
      return { hwId, userPermit: userPermit(hwId, mKey, mId) };
    });
  },
});
