import { generateKeyPairSync } from "node:crypto";
import inject from "light-my-request";
import Provider, { errors } from "oidc-provider";
import { OAUTH } from "@/api/account";
import { oauthStore } from "@/server/accounts/oauthStore";
import { endedPage } from "@/server/accounts/pages";
import type { Database } from "@/server/core/database";

const MOUNT = "/api";
const SIGN_IN_S = 3600;
const HANDOVER_S = 120;

export function createProvider(db: Database, publicUrl: string): Provider {
  // The app ignores the ID token, so no process needs another's key.
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  // A loopback address matches on any port.
  const pages = ["http://localhost", "http://127.0.0.1"];
  if (publicUrl.startsWith("https:")) pages.push(publicUrl);

  const provider = new Provider(publicUrl + MOUNT, {
    adapter: (model) => oauthStore(db, model, () => new errors.InvalidGrant("code already used")),
    clients: [
      {
        client_id: OAUTH.clientId,
        application_type: "native",
        token_endpoint_auth_method: "none",
        id_token_signed_response_alg: "ES256",
        redirect_uris: [OAUTH.phoneRedirect, ...pages.map((at) => at + OAUTH.browserRedirectPath)],
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    responseTypes: ["code"],
    pkce: { required: () => true },
    extraParams: ["theme"],
    features: { devInteractions: { enabled: false } },
    routes: { authorization: OAUTH.authorizePath, token: OAUTH.tokenPath },
    interactions: { url: (_, { uid }) => `${MOUNT}/oauth/sign-in/${uid}` },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    expiresWithSession: () => false,
    ttl: {
      Interaction: SIGN_IN_S,
      Grant: SIGN_IN_S,
      Session: HANDOVER_S,
      AuthorizationCode: HANDOVER_S,
      AccessToken: HANDOVER_S,
      IdToken: HANDOVER_S,
    },
    async renderError(ctx, { error, error_description }) {
      ctx.type = "html";
      ctx.body = String(
        await endedPage({ theme: ctx.query.theme, error: error_description ?? error }),
      );
    },
  });
  provider.proxy = true;
  return provider;
}

/** Lets the provider, which speaks Node's HTTP, answer a fetch request. */
export async function askProvider(
  provider: Provider,
  request: Request,
  base: URL,
): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  const header = (name: string) => request.headers.get(name) ?? "";
  const handle = provider.callback();
  const reply = await inject(
    (req, res) => void handle(Object.assign(req, { baseUrl: MOUNT }), res),
    {
      method: request.method === "POST" ? "POST" : "GET",
      url: pathname.slice(MOUNT.length) + search,
      payload: await request.text(),
      headers: {
        host: base.host,
        "x-forwarded-proto": base.protocol.slice(0, -1),
        "content-type": header("content-type"),
        accept: header("accept") || "*/*",
        // The browser is never remembered: every sign-in asks for a code.
        cookie: header("cookie").replace(/(^|;\s*)_session[^;]*/g, ""),
      },
    },
  );
  const headers = new Headers();
  for (const name of ["content-type", "location", "set-cookie"]) {
    for (const value of [reply.headers[name] ?? []].flat()) headers.append(name, String(value));
  }
  return new Response(reply.body, { status: reply.statusCode, headers });
}
