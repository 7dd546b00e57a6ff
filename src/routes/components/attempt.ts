import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";

/** Runs a change or an export, and shows a failure in the banner until it is dismissed. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    reportProblem("Waypoints and routes", messageOf(error));
  }
}
