/** Work that builds on what is stored goes one at a time, from its reading to its saving. */
import { awaited, type Job } from "@/jobs/job";

const LOOK_EVERY_MS = 50;
const waiting = new Set<string>();

/** It wakes now and then, so that a job can be cancelled while it waits. */
export function* takeTurn(id: string): Job<void> {
  waiting.add(id);
  while (waiting.values().next().value !== id) {
    yield* awaited(new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS)));
  }
}

export function endTurn(id: string): void {
  waiting.delete(id);
}
