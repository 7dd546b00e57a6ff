import { queryInThread } from "@/platform/sqlFileQueue";

/** A second copy of the SQL worker, so that a slow chart never holds up the app's own database. */
export const queryFile = queryInThread((answered) => {
  const worker = new Worker(`${location.origin}/sql/worker.js`, { type: "module" });
  worker.onmessage = ({ data }) => answered(data);
  worker.onerror = () => answered({ error: "SQLite did not start. Reload the page." });
  return { send: (request) => worker.postMessage(request), end: () => worker.terminate() };
});
