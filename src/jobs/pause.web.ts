const waiting: (() => void)[] = [];
const channel = new MessageChannel();
channel.port1.onmessage = () => waiting.shift()?.();

/** A message, because browsers delay chained timers and throttle them in hidden tabs. */
export function pause(then: () => void): void {
  waiting.push(then);
  channel.port2.postMessage(null);
}
