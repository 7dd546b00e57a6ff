/** Lets input, timers and drawing run, then calls back. This is the version for Node. */
export function pause(then: () => void): void {
  setImmediate(then);
}
