import { randomInt } from "node:crypto";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import { digestOf } from "@/server/accounts/sessions";
import { signInCodes as codes } from "@/server/accounts/tables";
import type { Database } from "@/server/core/database";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;
const TRIES = 5;
const CODES_AN_HOUR = 5;

/** Makes a code for one sign-in, or none if this address has had its share for the hour. */
export async function issueCode(db: Database, interaction: string, email: string) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  await db.delete(codes).where(lt(codes.sentAt, new Date(Date.now() - HOUR_MS)));
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
    if ((await tx.$count(codes, eq(codes.email, email))) >= CODES_AN_HOUR) return undefined;
    const codeHash = digestOf(interaction + code);
    await tx
      .insert(codes)
      .values({ interaction, email, codeHash, triesLeft: TRIES, sentAt: new Date() });
    return code;
  });
}

/** Takes back a code that could not be mailed, so that it does not count against the address. */
export async function withdrawCode(db: Database, interaction: string, code: string): Promise<void> {
  await db.delete(codes).where(eq(codes.codeHash, digestOf(interaction + code)));
}

export interface Attempt {
  verdict: "right" | "wrong" | "spent";
  email?: string;
}

/** Tries the sign-in's latest code. One statement counts the try, so parallel guesses gain nothing. */
export async function tryCode(db: Database, interaction: string, typed: string): Promise<Attempt> {
  const [latest] = await db
    .select()
    .from(codes)
    .where(eq(codes.interaction, interaction))
    .orderBy(desc(codes.id))
    .limit(1);
  if (!latest) return { verdict: "spent" };
  const { id, email, codeHash } = latest;
  const isRight = codeHash === digestOf(interaction + typed.replace(/[\s-]/g, ""));
  const oldest = new Date(Date.now() - CODE_MINUTES * MINUTE_MS);
  const [counted] = await db
    .update(codes)
    .set({ triesLeft: isRight ? 0 : sql`${codes.triesLeft} - 1` })
    .where(and(eq(codes.id, id), gt(codes.triesLeft, 0), gt(codes.sentAt, oldest)))
    .returning();
  if (counted && isRight) return { verdict: "right", email };
  return { verdict: counted?.triesLeft ? "wrong" : "spent", email };
}
