export type SocketAddress =
  { kind: "tcp"; host: string; port: number } | { kind: "udp"; port: number };

export interface SocketEvents {
  opened(): void;
  data(bytes: Uint8Array): void;
  /** The last event. `cause` is for the sailor to read. */
  closed(cause: string): void;
}

export interface BoatSocket {
  write(text: string): void;
  /** No event follows. */
  close(): void;
}

export type OpenSocket = (address: SocketAddress, events: SocketEvents) => BoatSocket;

/** A position from the device's own receiver. Null is unknown. */
export interface DeviceLocation {
  lat: number;
  lon: number;
  timeMs: number;
  speedMps: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}

/** Watches while the app is open, and asks for permission if `mayAsk`. Returns the way to stop. */
export type WatchLocation = (
  located: (location: DeviceLocation) => void,
  failed: (cause: string) => void,
  mayAsk: boolean,
) => () => void;

/** Makes as much noise as the device allows, until told to stop. */
export interface Siren {
  /** Calling it again changes the words and keeps the sound going. */
  ring(title: string, message: string): Promise<void>;
  hush(): Promise<void>;
  /** A few seconds of the same sound. It rejects with the cause if it could not play. */
  test(): Promise<void>;
}

/** Something that would keep the alarm quiet. */
export interface Hindrance {
  message: string;
  /** Opens the place where it can be put right. */
  fix?: () => void;
}

/** Keeps the app alive, and the device able to wake the sailor, while a watch is armed. */
export interface Vigil {
  /** Call in the foreground. False means that the alarm works only with the app open. */
  begin(): Promise<boolean>;
  /** Carries on after a restart, asking nothing. It answers as `begin` does. */
  resume(): Promise<boolean>;
  end(): Promise<void>;
  /** Keeps fixes coming to a locked phone with no watch armed. It asks nothing. */
  keepLocating(on: boolean): Promise<void>;
  /** Whether `keepLocating` lacks a permission that the sailor can give. */
  lacksPermission(): Promise<boolean>;
  /** Asks for that permission, and resolves once the sailor is back in the app. */
  askPermission(): Promise<void>;
  /** Has the system raise an alarm at this time unless called again, even if the app has died. */
  raiseAt(timeMs: number, title: string, message: string): Promise<void>;
  hindrances(): Promise<Hindrance[]>;
}
