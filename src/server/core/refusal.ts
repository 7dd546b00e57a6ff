import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { z } from "zod";

/** Ends a request with a status and a message that the app shows as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    message: string,
    readonly field?: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Parses one part of a request, or refuses it by the name of its first bad field. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, part: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path.join(".") || part;
  throw new Refusal(400, `${field}: ${message}`, field);
}
