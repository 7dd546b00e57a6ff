import os from "node:os";
import path from "node:path";
import { z } from "zod";
import { InputError } from "@/bytes/errors";
import type { Mode, ServerModule } from "@/server/core/module";

export type Environment = Record<string, string | undefined>;

export function coreSettings(mode: Mode) {
  const isLocal = mode === "local";
  const origin = z
    .url({ protocol: isLocal ? /^https?$/ : /^https$/, error: "must be an https:// address" })
    .refine((url) => /^\w+:\/\/[^/?#]+\/?$/.test(url), "must have no path")
    .transform((url) => new URL(url).origin);
  return z.object({
    FAIRLEAD_PUBLIC_URL: isLocal ? origin.optional() : origin,
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    FAIRLEAD_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    FAIRLEAD_RATE_FACTOR: z.coerce.number().min(1).default(1),
    FAIRLEAD_LOG_LEVEL: z
      .enum(["debug", "info", "warn", "error", "silent"])
      .default(isLocal ? "warn" : "info"),
  });
}

export type CoreSettings = z.output<ReturnType<typeof coreSettings>>;

/** Each module's settings, in order. One error names every variable at fault, and no value. */
export function readSettings(modules: ServerModule[], mode: Mode, env: Environment): unknown[] {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const results = modules.map((module) => module.settings?.(mode).safeParse(given));
  const faults = results
    .flatMap((result) => result?.error?.issues ?? [])
    .map(({ path: [name], message, code }) => {
      if (name === undefined) return message;
      const isMissing = !(name in given) && code !== "custom";
      return `${String(name)} ${isMissing ? "is not set" : `is wrong (${message})`}`;
    });
  if (faults.length > 0) {
    throw new InputError(`Cannot start in ${mode} mode: ${[...new Set(faults)].join("; ")}.`);
  }
  return results.map((result) => result?.data);
}

/** Where the embedded database and the forecasts are kept. */
export function dataDirOf(env: Environment): string {
  if (env.FAIRLEAD_DATA_DIR) return path.resolve(env.FAIRLEAD_DATA_DIR);
  const home = os.homedir();
  const shared =
    process.platform === "darwin"
      ? path.join(home, "Library/Application Support")
      : (env.LOCALAPPDATA ?? env.XDG_DATA_HOME ?? path.join(home, ".local/share"));
  return path.join(shared, "fairlead");
}
