import { consoleTransport, logger } from "react-native-logs";

/** For faults that only a developer can act on. What concerns the sailor goes on the screen. */
export const log = logger.createLogger({
  severity: "warn",
  transport: consoleTransport,
  transportOptions: { colors: {} },
});
