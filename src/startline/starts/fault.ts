import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";

/** Shows a failed save, read or export in the banner. */
export const reportStartFault = (error: unknown) => reportProblem("Saved starts", messageOf(error));
