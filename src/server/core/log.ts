import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

const SECRET_FIELDS = [
  "token",
  "authorization",
  "cookie",
  "password",
  "secret",
  "receipt",
  "email",
];

/** JSON lines. Requests are logged by their route, so never with a query, header or body. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Logger {
  return pino(
    {
      level,
      redact: SECRET_FIELDS.flatMap((name) => [name, `*.${name}`]),
      serializers: { err: describeError },
    },
    destination,
  );
}

/** A failed query's error quotes its values, which may be tokens, so only its cause is kept. */
function describeError(error: Error): object {
  if (!(error instanceof DrizzleQueryError)) return { message: error.message, stack: error.stack };
  return { message: error.cause?.message, query: error.query };
}
