/** The interfaces of the small twins. Files and SQL have theirs in fileTypes.ts and sqlTypes.ts. */

/** Small texts that outlive a restart, such as settings. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  regionCode: string | null;
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
  uses24hourClock: boolean | null;
  timeZone: string | null;
}
