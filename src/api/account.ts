import { z } from "zod";
import { endpoint } from "@/api/endpoint";

/** What the app and the sign-in provider agree on. */
export const OAUTH = {
  clientId: "fairlead",
  authorizePath: "/oauth/authorize",
  tokenPath: "/oauth/token",
  phoneRedirect: "fairlead://signed-in",
  browserRedirectPath: "/signed-in",
};

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  fullUnlocked: z.boolean(),
  unlockedAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

const platformLabel = z
  .string()
  .trim()
  .min(1)
  .max(80)
  .regex(/^\P{Cc}*$/u, "Control characters are not allowed");

const deviceSchema = z.object({
  id: z.uuid(),
  platformLabel: z.string(),
  lastSeen: z.iso.datetime(),
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const done = z.object({ ok: z.literal(true) });

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  reply: userSchema,
  access: "signedIn",
});

export const deleteMe = endpoint({
  method: "DELETE",
  path: "/me",
  reply: done,
  access: "signedIn",
});

/** Trades the provider's short-lived access token, once, for this device's lasting token. */
export const openSession = endpoint({
  method: "POST",
  path: "/session",
  body: z.object({ accessToken: z.string().regex(/^[\w-]{1,200}$/), platformLabel }),
  reply: sessionSchema,
  access: "anyone",
});

/** Exists only in local mode. */
export const openLocalSession = endpoint({
  method: "POST",
  path: "/session/local",
  body: z.object({ platformLabel }),
  reply: sessionSchema,
  access: "anyone",
});

export const closeSession = endpoint({
  method: "DELETE",
  path: "/session",
  reply: done,
  access: "signedIn",
});

export const listDevices = endpoint({
  method: "GET",
  path: "/devices",
  reply: z.object({ devices: z.array(deviceSchema) }),
  access: "signedIn",
});

export const removeDevice = endpoint({
  method: "DELETE",
  path: "/devices/{id}",
  params: z.object({ id: z.uuid() }),
  reply: done,
  access: "signedIn",
});
