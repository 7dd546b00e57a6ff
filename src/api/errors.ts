import { z } from "zod";

/** The body of every 4xx and 5xx. */
export const refusalSchema = z.object({ error: z.string(), field: z.string().optional() });

/** A call that failed, with a message for the sailor. Only a refusal by the server has a status. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly kind: "offline" | "timeout" | "refused",
    message: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(message);
  }
}
