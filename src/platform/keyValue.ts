import type { KeyValueStore } from "@/platform/types";

const items = new Map<string, string>();

/** On Node nothing outlives the process. */
export const keyValue: KeyValueStore = {
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
};
