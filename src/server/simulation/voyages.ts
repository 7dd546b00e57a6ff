import { randomUUID } from "node:crypto";
import { and, eq, lt, sql } from "drizzle-orm";
import { jsonb, pgTable, text, timestamp } from "drizzle-orm/pg-core";

import { digestOf } from "@/server/accounts/sessions";
import type { Database } from "@/server/core/database";
import type { Migration } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";
import type { Voyage } from "@/server/simulation/sailing";
import { DAY_MS } from "@/units/measures";

export const voyages = pgTable("voyages", {
  secretHash: text("secret_hash").primaryKey(),
  session: jsonb("session").$type<Voyage>().notNull(),
  seenAt: timestamp("seen_at", { withTimezone: true }).notNull(),
});

export const voyageMigrations: Migration[] = [
  {
    name: "voyages",
    sql: `create table voyages (
        secret_hash text primary key,
        session jsonb not null,
        seen_at timestamptz not null);
      create index on voyages (seen_at)`,
  },
];

const having = (secret: string) => eq(voyages.secretHash, digestOf(secret));

/** Returns its secret. Voyages left for a day are dropped. */
export async function addVoyage(db: Database, session: Voyage): Promise<string> {
  await db.delete(voyages).where(lt(voyages.seenAt, new Date(Date.now() - DAY_MS)));
  const secret = randomUUID();
  await db.insert(voyages).values({ secretHash: digestOf(secret), session, seenAt: new Date() });
  return secret;
}

/** PostgreSQL gives a row a new one at every change. */
const version = sql<string>`xmin::text`;

/**
 * Starts again if another call changed the voyage meanwhile, so that no second is sailed twice. A
 * lock would hold the embedded database's one connection while the wind is unpacked.
 */
export async function changeVoyage<T extends { voyage: Voyage }>(
  db: Database,
  secret: string,
  change: (voyage: Voyage, unseenMs: number) => Promise<T>,
): Promise<T> {
  for (;;) {
    const [row] = await db
      .select({ session: voyages.session, seenAt: voyages.seenAt, version })
      .from(voyages)
      .where(having(secret));
    if (!row) throw new Refusal(404, "This voyage has ended. Start another.");
    const seenAt = new Date();
    const changed = await change(row.session, Math.max(0, +seenAt - +row.seenAt));
    const saved = await db
      .update(voyages)
      .set({ session: changed.voyage, seenAt })
      .where(and(having(secret), eq(version, row.version)))
      .returning({ version });
    if (saved.length > 0) return changed;
  }
}

export async function removeVoyage(db: Database, secret: string): Promise<void> {
  await db.delete(voyages).where(having(secret));
}
