import { eq, sql } from "drizzle-orm";
import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { User } from "@/api/account";
import { digestOf, publicUser } from "@/server/accounts/sessions";
import { users } from "@/server/accounts/tables";
import type { Database } from "@/server/core/database";
import type { Migration } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";

const purchases = pgTable("purchases", {
  id: text("id").primaryKey(),
  userId: uuid("user_id").notNull(),
  verifiedAt: timestamp("verified_at", { withTimezone: true }).notNull().defaultNow(),
});

export const purchaseMigrations: Migration[] = [
  {
    name: "purchases",
    sql: `create table purchases (
        id text primary key,
        user_id uuid not null references users on delete cascade,
        verified_at timestamptz not null default now());
      create index on purchases (user_id)`,
  },
];

/** Gives a purchase to the first account that claims it, and unlocks that account. */
export function claimPurchase(
  db: Database,
  userId: string,
  store: string,
  purchaseId: string,
): Promise<User> {
  // Play's id is a token that works in its API, so only a digest is kept.
  const id = `${store}:${digestOf(purchaseId)}`;
  return db.transaction(async (tx) => {
    await tx.insert(purchases).values({ id, userId }).onConflictDoNothing();
    const [owner] = await tx.select().from(purchases).where(eq(purchases.id, id));
    if (owner?.userId !== userId) {
      throw new Refusal(
        409,
        "This purchase belongs to another Fairlead account. Sign in to that one.",
      );
    }
    const [user] = await tx
      .update(users)
      .set({ fullUnlocked: true, unlockedAt: sql`coalesce(${users.unlockedAt}, now())` })
      .where(eq(users.id, userId))
      .returning();
    return publicUser(user);
  });
}
