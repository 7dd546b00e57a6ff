import type { OpenAPIHono, RouteConfig } from "@hono/zod-openapi";
import type { Context } from "hono";
import { type Access, type Endpoint, INPUT_PARTS } from "@/api/endpoint";
import { refusalSchema } from "@/api/errors";
import type { Authenticator, Call, Caller, Handler, ModuleContext } from "@/server/core/module";
import { checked, Refusal } from "@/server/core/refusal";

const DEFAULT_LIMIT = { calls: 300, seconds: 60 };

export interface Guards extends Pick<ModuleContext, "limiter" | "addressOf"> {
  authenticate: Authenticator;
}

/** Serves an endpoint: who calls, how often, whether they may, what they sent, then the handler. */
export function mountEndpoint<E extends Endpoint>(
  app: OpenAPIHono,
  guards: Guards,
  endpoint: E,
  handler: Handler<E>,
): void {
  const { method, path, access, reply, rateLimit = DEFAULT_LIMIT } = endpoint;
  const count = guards.limiter(`${method} ${path}`, rateLimit);
  app.openAPIRegistry.registerPath(describe(endpoint));
  app.on(method, path.replace(/{(\w+)}/g, ":$1"), async (c) => {
    const token = /^Bearer (\S+)$/i.exec(c.req.header("authorization") ?? "")?.[1];
    const identify = async () => (token ? guards.authenticate(token) : undefined);
    const user = access === "anyone" ? undefined : await identify();
    await count(user ? `account ${user.id}` : `address ${guards.addressOf(c)}`);
    checkAccess(access, user);
    const requireFull = async () => checkAccess("full", user ?? (await identify()));
    const call = {
      ...(await inputOf(c, endpoint)),
      c,
      user,
      token,
      requireFull,
    } as unknown as Call<E>;
    const result = await handler(call);
    if (result instanceof Response || typeof reply === "string") return result as Response;
    // Parsing drops any field that the endpoint does not declare.
    return c.json(reply.parse(result) as object);
  });
}

function checkAccess(access: Access, user: Caller | null | undefined): void {
  if (access !== "anyone" && !user) {
    throw new Refusal(401, "Sign in to continue.", "authorization", {
      "WWW-Authenticate": "Bearer",
    });
  }
  if (access === "full" && !user?.fullUnlocked) {
    throw new Refusal(403, "This needs the full tier.");
  }
}

async function inputOf(c: Context, endpoint: Endpoint): Promise<object> {
  const sent = {
    params: c.req.param(),
    query: c.req.query(),
    body: endpoint.body && (await jsonBody(c)),
  };
  const input: Record<string, unknown> = {};
  for (const part of INPUT_PARTS) {
    const schema = endpoint[part];
    if (!schema) continue;
    input[part] = checked(schema, sent[part], part);
    refuseNul(input[part], []);
  }
  return input;
}

async function jsonBody(c: Context): Promise<unknown> {
  // Another site's page cannot send this type without the browser asking first.
  if (!/^application\/json\b/i.test(c.req.header("content-type") ?? "")) {
    throw new Refusal(415, "content-type: must be application/json", "content-type");
  }
  return c.req.json().catch(() => {
    throw new Refusal(400, "body: not valid JSON", "body");
  });
}

/** PostgreSQL's text cannot hold this character, and would fail the request with a 500. */
function refuseNul(value: unknown, path: string[]): void {
  if (typeof value === "string" && value.includes("\0")) {
    throw new Refusal(400, `${path.join(".")}: contains a NUL character`, path.join("."));
  }
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) refuseNul(inner, [...path, key]);
}

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, body, reply } = endpoint;
  const content =
    typeof reply === "string"
      ? { [reply]: { schema: { type: "string", format: "binary" } as const } }
      : { "application/json": { schema: reply } };
  return {
    method: method.toLowerCase() as RouteConfig["method"],
    path,
    summary,
    description: access === "full" ? "Needs the full tier." : undefined,
    security: access === "anyone" ? [] : [{ bearer: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { "application/json": { schema: body } } },
    },
    responses: {
      200: { description: "Success", content },
      default: {
        description: "A refusal, with the field at fault if there is one",
        content: { "application/json": { schema: refusalSchema } },
      },
    },
  };
}
