import { randomInt } from "node:crypto";
import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

import type { Database } from "@/server/core/database";
import type { Migration } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";

export const TEST_HW_ID = "12345";
/** Printed in the standard, so anyone could open charts bought for them. */
const PUBLISHED = [TEST_HW_ID, "12348"];
const DRAWS = 100;

export const hwIds = pgTable("s63_hw_ids", {
  hwId: text("hw_id").primaryKey(),
  userId: uuid("user_id"),
  issuedAt: timestamp("issued_at", { withTimezone: true }).notNull().defaultNow(),
});

export const registerMigrations: Migration[] = [
  {
    name: "register",
    // A row outlives its account, so that its HW_ID is never issued again.
    sql: `create table s63_hw_ids (
        hw_id text primary key,
        user_id uuid references users on delete set null,
        issued_at timestamptz not null default now());
      create index on s63_hw_ids (user_id)`,
  },
];

function randomHwId(): string {
  return randomInt(0x100000).toString(16).toUpperCase().padStart(5, "0");
}

export async function registerHwId(db: Database, userId: string, draw = randomHwId) {
  for (let i = 0; i < DRAWS; i++) {
    const hwId = draw();
    if (PUBLISHED.includes(hwId)) continue;
    const added = await db.insert(hwIds).values({ hwId, userId }).onConflictDoNothing().returning();
    if (added.length > 0) return hwId;
  }
  throw new Refusal(503, "This server has run out of S-63 identities. Tell its operator.");
}
