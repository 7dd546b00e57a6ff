import type { SqlAnswer, SqlRequest } from "@/platform/sqlWorker";
import type { SqlConnection, SqlValue } from "@/platform/types";

/** SQLite runs in a worker, the only place where a browser gives it direct access to a file. */
export async function connectSql(isErasing = false): Promise<SqlConnection> {
  const worker = new Worker(`${location.origin}/sql/worker.js`, { type: "module" });
  // The worker answers in the order it was asked.
  const waiting: ((answer: SqlAnswer) => void)[] = [];
  let broken: SqlAnswer | undefined;
  worker.onmessage = ({ data }: MessageEvent<SqlAnswer>) => waiting.shift()?.(data);
  worker.onerror = () => {
    broken = { error: "Fairlead's storage did not start. Reload the page." };
    for (const answer of waiting.splice(0)) answer(broken);
  };

  async function ask<Row>(request: SqlRequest): Promise<Row[]> {
    const answer =
      broken ??
      (await new Promise<SqlAnswer>((resolve) => {
        worker.postMessage(request);
        waiting.push(resolve);
      }));
    if ("error" in answer) throw new Error(answer.error);
    return answer.rows as Row[];
  }

  try {
    await ask({ sql: "PRAGMA foreign_keys", isErasing });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    exec: async (sql) => void (await ask({ sql })),
    query: (sql, values: readonly SqlValue[] = []) => ask({ sql, values: [...values] }),
  };
}
