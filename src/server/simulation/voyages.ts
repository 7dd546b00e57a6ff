import { randomUUID } from "node:crypto";
import { eq, lt } from "drizzle-orm";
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

/** Under a lock, so that two calls at once never sail the same seconds twice. */
export function changeVoyage<T extends { voyage: Voyage }>(
  db: Database,
  secret: string,
  change: (voyage: Voyage, unseenMs: number) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [row] = await tx.select().from(voyages).where(having(secret)).for("update");
    if (!row) throw new Refusal(404, "This voyage has ended. Start another.");
    const seenAt = new Date();
    const changed = await change(row.session, Math.max(0, +seenAt - +row.seenAt));
    await tx.update(voyages).set({ session: changed.voyage, seenAt }).where(having(secret));
    return changed;
  });
}

export async function removeVoyage(db: Database, secret: string): Promise<void> {
  await db.delete(voyages).where(having(secret));
}
