import type { z } from "zod";

export type Access = "anyone" | "signedIn" | "full";

/** How many calls one account, or one address without an account, may make in a period. */
export interface RateLimit {
  calls: number;
  seconds: number;
}

/** One call of the backend. The app, the server and the OpenAPI description all read this. */
export interface Endpoint {
  method: "get" | "post" | "put" | "delete" | "GET" | "POST" | "PUT" | "DELETE";
  /** Under /api, with parameters in braces: `/harbours/{id}`. */
  path: string;
  summary?: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The schema of a JSON reply, or the media type of a file. */
  reply: z.ZodType | string;
  rateLimit?: RateLimit;
  /** Too costly for the satellite link, on which the app acts as if it were offline. */
  neverBySatellite?: boolean;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

export const INPUT_PARTS = ["params", "query", "body"] as const;
type PartOf<E> = keyof E & (typeof INPUT_PARTS)[number];

/** What the app sends: `{ params, query, body }`, as far as the endpoint has them. */
export type InputOf<E> = { [Part in PartOf<E>]: z.input<E[Part]> };
/** The same, as the server's handler gets it. */
export type CheckedInputOf<E> = { [Part in PartOf<E>]: z.output<E[Part]> };
export type ReplyOf<E extends Endpoint> = z.output<E["reply"]>;
