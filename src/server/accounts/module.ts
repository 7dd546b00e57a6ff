import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";
import {
  closeSession,
  deleteMe,
  getMe,
  listDevices,
  openLocalSession,
  openSession,
  removeDevice,
} from "@/api/account";
import { codeMailer } from "@/server/accounts/mail";
import { redeemAccessToken } from "@/server/accounts/oauthStore";
import {
  addDevice,
  callerWithToken,
  digestOf,
  publicUser,
  userWithEmail,
} from "@/server/accounts/sessions";
import { mountSignIn } from "@/server/accounts/signInRoutes";
import { ACCOUNT_MIGRATIONS, devices, signInCodes, users } from "@/server/accounts/tables";
import { type Mode, serverModule } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";

const LOCAL_EMAIL = "sailor@fairlead.localhost";
const DONE = { ok: true } as const;

function settings(mode: Mode) {
  const mail = z.object({
    FAIRLEAD_SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "must start with smtp:// or smtps://",
    }),
    FAIRLEAD_MAIL_FROM: z.string().includes("@", "must be an email address"),
  });
  return mode === "production" ? mail : z.object({}).transform(() => undefined);
}

export const accountsModule = serverModule<z.output<ReturnType<typeof settings>>>({
  name: "accounts",
  settings,
  migrations: ACCOUNT_MIGRATIONS,
  start(context) {
    const { db, handle, settings: mail } = context;
    const userWithId = async (id?: string) => {
      const [user] = id ? await db.select().from(users).where(eq(users.id, id)) : [];
      if (!user) throw new Refusal(401, "This sign-in has ended. Sign in again.");
      return user;
    };
    context.authenticateWith((token) => callerWithToken(db, token));
    mountSignIn(context, mail && codeMailer(mail.FAIRLEAD_SMTP_URL, mail.FAIRLEAD_MAIL_FROM));

    handle(openSession, async ({ body }) => {
      const user = await userWithId(await redeemAccessToken(db, body.accessToken));
      return addDevice(db, user, body.platformLabel);
    });
    if (context.mode === "local") {
      handle(openLocalSession, async ({ body }) =>
        addDevice(db, await userWithEmail(db, LOCAL_EMAIL), body.platformLabel),
      );
    }
    handle(closeSession, async ({ token }) => {
      await db.delete(devices).where(eq(devices.tokenHash, digestOf(token)));
      return DONE;
    });

    handle(getMe, ({ user }) => publicUser(user));
    handle(deleteMe, async ({ user }) => {
      await db.delete(signInCodes).where(eq(signInCodes.email, user.email));
      await db.delete(users).where(eq(users.id, user.id));
      return DONE;
    });

    handle(listDevices, async ({ user, token }) => {
      const rows = await db
        .select()
        .from(devices)
        .where(eq(devices.userId, user.id))
        .orderBy(desc(devices.lastSeen));
      return {
        devices: rows.map(({ id, platformLabel, lastSeen, tokenHash }) => ({
          id,
          platformLabel,
          lastSeen: lastSeen.toISOString(),
          current: tokenHash === digestOf(token),
        })),
      };
    });
    handle(removeDevice, async ({ user, params }) => {
      await db.delete(devices).where(and(eq(devices.id, params.id), eq(devices.userId, user.id)));
      return DONE;
    });
  },
});
