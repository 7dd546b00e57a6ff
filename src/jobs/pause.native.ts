/** React Native's `setImmediate` is a microtask, which would let nothing else run. */
export function pause(then: () => void): void {
  requestIdleCallback(then, { timeout: 4 });
}
