import { createPublicKey, X509Certificate } from "node:crypto";
import { z } from "zod";
import { emailAddress } from "@/api/account";

const fromBase64 = <T>(what: string, read: (der: Buffer) => T) =>
  z.string().transform((text, context) => {
    try {
      return read(Buffer.from(text, "base64"));
    } catch {
      context.addIssue({ code: "custom", message: `must be ${what} in base64` });
      return z.NEVER;
    }
  });

export const entitlementSettings = z.object({
  FAIRLEAD_APP_ID: z.string().default("org.fairlead.app"),
  FAIRLEAD_APPLE_ROOT_CERT: fromBase64(
    "a certificate",
    (der) => new X509Certificate(der),
  ).optional(),
  FAIRLEAD_PLAY_LICENCE_KEY: fromBase64("a public key", (key) =>
    createPublicKey({ key, format: "der", type: "spki" }),
  ).optional(),
  FAIRLEAD_REVIEW_ACCOUNTS: z
    .string()
    .transform((list) => list.split(",").filter((entry) => entry.trim()))
    .pipe(z.array(emailAddress))
    .default([]),
});

export type EntitlementSettings = z.output<typeof entitlementSettings>;
