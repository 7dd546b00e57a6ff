import { z } from "zod";

import { endpoint } from "@/api/endpoint";

const deviceIdentitySchema = z.object({
  hwId: z.string().regex(/^[0-9A-F]{5}$/),
  /** The test identity has none, so that nobody pays for charts with it. */
  userPermit: z
    .string()
    .regex(/^[0-9A-F]{28}$/)
    .nullable(),
});
export type DeviceIdentity = z.infer<typeof deviceIdentitySchema>;

export const getTestIdentity = endpoint({
  method: "GET",
  path: "/s63/test-identity",
  summary: "The published S-63 test identity in local mode, and null in production",
  access: "anyone",
  reply: z.object({ identity: deviceIdentitySchema.nullable() }),
});

export const issueIdentity = endpoint({
  method: "POST",
  path: "/s63/identities",
  summary: "Register a new S-63 identity for one installation",
  access: "full",
  reply: deviceIdentitySchema,
  // There are only a million, and none is ever given out again.
  rateLimit: { calls: 20, seconds: 24 * 60 * 60 },
});
