import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { AdapterPayload } from "oidc-provider";
import type { Migration } from "@/server/core/module";

const moment = (name: string) => timestamp(name, { withTimezone: true });

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  fullUnlocked: boolean("full_unlocked").notNull().default(false),
  unlockedAt: moment("unlocked_at"),
});

export const devices = pgTable("devices", {
  id: uuid("id").primaryKey().defaultRandom(),
  userId: uuid("user_id")
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  platformLabel: text("platform_label").notNull(),
  lastSeen: moment("last_seen").notNull().defaultNow(),
  tokenHash: text("token_hash").notNull().unique(),
});

export const signInCodes = pgTable("sign_in_codes", {
  id: integer("id").primaryKey().generatedAlwaysAsIdentity(),
  interaction: text("interaction").notNull(),
  email: text("email").notNull(),
  codeHash: text("code_hash").notNull(),
  triesLeft: integer("tries_left").notNull(),
  sentAt: moment("sent_at").notNull(),
});

/** What oidc-provider keeps while a sign-in is under way. */
export const oauthRecords = pgTable(
  "oauth_records",
  {
    model: text("model").notNull(),
    id: text("id").notNull(),
    payload: jsonb("payload").$type<AdapterPayload>().notNull(),
    expiresAt: moment("expires_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.model, table.id] })],
);

export const ACCOUNT_MIGRATIONS: Migration[] = [
  {
    name: "tables",
    sql: `
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        full_unlocked boolean not null default false,
        unlocked_at timestamptz);
      create table devices (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        platform_label text not null,
        last_seen timestamptz not null default now(),
        token_hash text not null unique);
      create index on devices (user_id);
      create table sign_in_codes (
        id integer primary key generated always as identity,
        interaction text not null,
        email text not null,
        code_hash text not null,
        tries_left integer not null,
        sent_at timestamptz not null);
      create index on sign_in_codes (interaction);
      create index on sign_in_codes (email);
      create table oauth_records (
        model text not null,
        id text not null,
        payload jsonb not null,
        expires_at timestamptz not null,
        primary key (model, id));
      create index on oauth_records (expires_at);`,
  },
];
