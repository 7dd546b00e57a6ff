import type { Context } from "hono";
import { getCookie } from "hono/cookie";
import type { Interaction, Provider } from "oidc-provider";
import { emailAddress, OAUTH } from "@/api/account";
import { issueCode, tryCode, withdrawCode } from "@/server/accounts/codes";
import type { MailCode } from "@/server/accounts/mail";
import { codePage, emailPage, endedPage } from "@/server/accounts/pages";
import { userWithEmail } from "@/server/accounts/sessions";
import type { ModuleContext } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";

const PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/** The provider's addresses and the two pages between them. With no mailer, the page shows the code. */
export function mountSignIn(context: ModuleContext, mailCode?: MailCode): void {
  const { app, db, log, mode, publicUrl, addressOf } = context;
  const countStep = context.limiter("sign-in steps", { calls: 120, seconds: 60 });
  const countMail = context.limiter("sign-in mail", { calls: 30, seconds: 3600 });
  // The provider is slow to load, and most runs sign nobody in.
  let loading: Promise<Provider> | undefined;
  const library = () => import("@/server/accounts/provider");
  const provider = () => (loading ??= library().then((it) => it.createProvider(db, publicUrl)));

  app.use("/oauth/*", async (c, next) => {
    await countStep(addressOf(c));
    // The database cannot hold this character.
    if (c.req.url.includes("%00"))
      throw new Refusal(400, "query: contains a NUL character", "query");
    await next();
    c.header("Content-Security-Policy", PAGE_POLICY);
  });

  const forward = async (c: Context) => {
    // A local server goes by several names, and the cookies belong to the one in use.
    const origin = new URL(mode === "local" ? c.req.url : publicUrl);
    return (await library()).askProvider(await provider(), c.req.raw, origin);
  };
  app.get(OAUTH.authorizePath, forward);
  app.get(`${OAUTH.authorizePath}/:uid`, forward);
  app.post(OAUTH.tokenPath, forward);

  app.on(["GET", "POST"], "/oauth/sign-in/:uid", async (c) => {
    const uid = c.req.param("uid");
    const isOwn = getCookie(c, "_interaction") === uid;
    const interaction = isOwn && (await (await provider()).Interaction.find(uid));
    if (!interaction) return c.html(endedPage({}), 400);
    if (c.req.method !== "POST") return c.html(emailPage({ theme: interaction.params.theme }));
    const form = new URLSearchParams(await c.req.text());
    const code = form.get("code");
    return code === null
      ? sendCode(c, interaction, form.get("email") ?? "")
      : checkCode(c, interaction, code);
  });

  async function sendCode(c: Context, { uid, params: { theme } }: Interaction, typed: string) {
    const again = (error: string, status: Refusal["status"]) =>
      c.html(emailPage({ theme, email: typed, error }), status);
    const email = emailAddress.safeParse(typed).data;
    if (!email) return again("That is not an email address. Check it for a slip.", 400);
    try {
      await countMail(addressOf(c));
    } catch (error) {
      if (error instanceof Refusal) return again(error.message, error.status);
      throw error;
    }
    const code = await issueCode(db, uid, email);
    if (!code) return again("This address has had too many codes. Try again in an hour.", 429);
    try {
      await mailCode?.(email, code);
    } catch (error) {
      // The mail server's own words may quote the address.
      log.error({ reason: (error as NodeJS.ErrnoException).code }, "sign-in mail failed");
      await withdrawCode(db, uid, code);
      return again("The mail could not be sent. Check the address, or try again later.", 502);
    }
    return c.html(codePage({ theme, email }, mailCode ? undefined : code));
  }

  async function checkCode(c: Context, interaction: Interaction, typed: string) {
    const { theme } = interaction.params;
    const { verdict, email } = await tryCode(db, interaction.uid, typed);
    if (verdict === "wrong") {
      return c.html(codePage({ theme, email, error: "That code is wrong. Try again." }), 400);
    }
    if (verdict === "spent" || !email) {
      const error = "That code has expired, or had too many tries. Send a new one.";
      return c.html(emailPage({ theme, email, error }), 400);
    }
    const { id: accountId } = await userWithEmail(db, email);
    const grant = new (await provider()).Grant({ accountId, clientId: OAUTH.clientId });
    grant.addOIDCScope("openid");
    interaction.result = { login: { accountId }, consent: { grantId: await grant.save() } };
    await interaction.persist();
    return c.redirect(interaction.returnTo, 303);
  }
}
