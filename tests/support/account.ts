import { eq } from "drizzle-orm";
import { addDevice, userWithEmail } from "@/server/accounts/sessions";
import { users } from "@/server/accounts/tables";

/** What production mode needs to start. Nothing is sent unless a test asks for a code. */
export const MAIL_ENV = {
  FAIRLEAD_SMTP_URL: "smtp://mail.fairlead.test",
  FAIRLEAD_MAIL_FROM: "Fairlead <sign-in@fairlead.test>",
};

/** Signs a new device in to the account, which is made if need be, and gives its token. */
export async function tokenFor({ db }, email: string, { full = false } = {}): Promise<string> {
  const user = await userWithEmail(db, email);
  if (full) {
    await db
      .update(users)
      .set({ fullUnlocked: true, unlockedAt: new Date() })
      .where(eq(users.id, user.id));
  }
  return (await addDevice(db, user, "Test device")).token;
}
