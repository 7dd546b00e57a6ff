import pLimit from "p-limit";

import type { ByteSource } from "@/bytes/source";
import { type QueryFile, tooSlow } from "@/platform/sqlFileTypes";
import type { SqlAnswer, SqlRequest } from "@/platform/sqlWorker";

export interface FileRequest extends SqlRequest {
  file: { key: number; origin: ByteSource["origin"] };
}

interface Thread {
  send(request: FileRequest): void;
  end(): void;
}

/** Queries files in a thread of their own, which is ended and replaced if a statement overruns. */
export function queryInThread(start: (answered: (answer: SqlAnswer) => void) => Thread): QueryFile {
  const inTurn = pLimit(1);
  const keys = new WeakMap<ByteSource, number>();
  let lastKey = 0;
  let thread: Thread | undefined;
  let waiting: (answer: SqlAnswer) => void;

  return <Row>(...[source, sql, values, limitMs]: Parameters<QueryFile>) =>
    inTurn(async () => {
      const key = keys.get(source) ?? ++lastKey;
      keys.set(source, key);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const answer = await new Promise<SqlAnswer>((resolve, reject) => {
        waiting = resolve;
        const started: Thread = (thread ??= start((each) => thread === started && waiting(each)));
        started.send({ file: { key, origin: source.origin }, sql, values });
        timer = setTimeout(() => {
          thread = undefined;
          started.end();
          reject(tooSlow());
        }, limitMs);
      }).finally(() => clearTimeout(timer));
      if ("error" in answer) throw new Error(answer.error);
      return answer.rows as Row[];
    });
}
