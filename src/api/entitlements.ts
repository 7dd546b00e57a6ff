import { z } from "zod";
import { userSchema } from "@/api/account";
import { endpoint } from "@/api/endpoint";

const receiptSchema = z.discriminatedUnion("store", [
  z.object({ store: z.literal("apple"), jws: z.string().min(1).max(16_000) }),
  z.object({
    store: z.literal("play"),
    data: z.string().min(1).max(4000),
    signature: z.string().min(1).max(2000),
  }),
  z.object({ store: z.literal("local") }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

/** Whose receipts this server can check. The app asks before it takes any money. */
export const getStores = endpoint({
  method: "GET",
  path: "/entitlements/stores",
  access: "anyone",
  reply: z.object({ stores: z.array(z.enum(["apple", "play", "local"])) }),
});

export const verifyReceipt = endpoint({
  method: "POST",
  path: "/entitlements/verify",
  access: "signedIn",
  body: receiptSchema,
  reply: userSchema,
});
