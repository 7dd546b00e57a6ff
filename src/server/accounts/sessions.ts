import { hash, randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Session, User } from "@/api/account";
import { devices, users } from "@/server/accounts/tables";
import type { Database } from "@/server/core/database";
import { HOUR_MS } from "@/units/measures";

type UserRow = typeof users.$inferSelect;

/** Only this is stored, so a copy of the database signs nobody in. */
export const digestOf = (secret: string): string => hash("sha256", secret);

export function publicUser({ id, email, fullUnlocked, unlockedAt }: UserRow): User {
  return { id, email, fullUnlocked, unlockedAt: unlockedAt?.toISOString() ?? null };
}

/** Finds the account, or makes it at the first sign-in. */
export async function userWithEmail(db: Database, email: string): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

/** The token never expires, since mail cannot be read in mid-ocean. */
export async function addDevice(
  db: Database,
  user: UserRow,
  platformLabel: string,
): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(devices).values({ userId: user.id, platformLabel, tokenHash: digestOf(token) });
  return { token, user: publicUser(user) };
}

export async function callerWithToken(db: Database, token: string) {
  const [found] = await db
    .select({ user: users, deviceId: devices.id, lastSeen: devices.lastSeen })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(devices.tokenHash, digestOf(token)));
  if (!found) return undefined;
  const { user, deviceId, lastSeen } = found;
  // To the hour, so that most calls write nothing.
  if (Date.now() - lastSeen.getTime() > HOUR_MS) {
    await db.update(devices).set({ lastSeen: new Date() }).where(eq(devices.id, deviceId));
  }
  return user;
}
