import type { Handler } from "hono";
import { messageOf } from "@/bytes/errors";
import type { Backend } from "@/server/backend";

/** The backend in local mode. Its code is loaded by the first request, to keep start-up quick. */
export function localBackend(url: () => string) {
  let opening: Promise<Backend> | undefined;
  const open = async () => {
    const { openBackend } = await import("@/server/backend");
    // A DATABASE_URL left in the shell may be another program's, or production's.
    const env = { ...process.env, DATABASE_URL: undefined, FAIRLEAD_PUBLIC_URL: undefined };
    return openBackend({ mode: "local", env, url: url() });
  };
  const answer: Handler = (c) =>
    (opening ??= open()).then(
      (backend) => backend.fetch(c.req.raw, c.env),
      (error) => {
        opening = undefined;
        return c.json({ error: messageOf(error) }, 503);
      },
    );
  return { answer, close: async () => (await opening)?.close() };
}
