import { and, eq, gt, lt, type SQL, sql } from "drizzle-orm";
import type { Adapter } from "oidc-provider";
import { oauthRecords } from "@/server/accounts/tables";
import type { Database } from "@/server/core/database";
import { SECOND_MS } from "@/units/measures";

const { payload } = oauthRecords;

const live = (model: string, condition: SQL) =>
  and(eq(oauthRecords.model, model), gt(oauthRecords.expiresAt, new Date()), condition);

/** Keeps one of the provider's models in the database, so that any process can take the next step. */
export function oauthStore(db: Database, model: string, alreadyUsed: () => Error): Adapter {
  const byId = (id: string) => live(model, eq(oauthRecords.id, id));
  const byField = (name: string, value: string) =>
    live(model, sql`${payload}->>${name}::text = ${value}`);
  const first = async (condition?: SQL) =>
    (await db.select({ payload }).from(oauthRecords).where(condition)).at(0)?.payload;

  return {
    async upsert(id, record, lifeS = 0) {
      const set = { payload: record, expiresAt: new Date(Date.now() + lifeS * SECOND_MS) };
      await db.delete(oauthRecords).where(lt(oauthRecords.expiresAt, new Date()));
      await db
        .insert(oauthRecords)
        .values({ model, id, ...set })
        .onConflictDoUpdate({ target: [oauthRecords.model, oauthRecords.id], set });
    },
    find: async (id) => (/^[\w-]+$/.test(id) ? first(byId(id)) : undefined),
    findByUid: (uid) => first(byField("uid", uid)),
    findByUserCode: (code) => first(byField("userCode", code)),
    // One statement, so that of two requests racing with one code only one wins.
    async consume(id) {
      const nowS = Math.floor(Date.now() / SECOND_MS);
      const won = await db
        .update(oauthRecords)
        .set({ payload: sql`${payload} || jsonb_build_object('consumed', ${nowS}::bigint)` })
        .where(and(byId(id), sql`${payload}->'consumed' is null`))
        .returning({ id: oauthRecords.id });
      if (won.length === 0) throw alreadyUsed();
    },
    destroy: async (id) => void (await db.delete(oauthRecords).where(byId(id))),
    revokeByGrantId: async (grantId) =>
      void (await db.delete(oauthRecords).where(byField("grantId", grantId))),
  };
}

/** Uses up an access token, and gives the id of the user it was issued to. */
export async function redeemAccessToken(db: Database, token: string): Promise<string | undefined> {
  const taken = await db
    .delete(oauthRecords)
    .where(live("AccessToken", eq(oauthRecords.id, token)))
    .returning({ payload });
  return taken.at(0)?.payload.accountId;
}
