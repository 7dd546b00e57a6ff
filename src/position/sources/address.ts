export const SOURCE_KINDS = ["internal", "tcp", "udp", "gpsd"] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export interface SourceChoice {
  kind: SourceKind;
  host?: string;
  port?: number;
}

export const needsHost = (kind: SourceKind) => kind === "tcp" || kind === "gpsd";

const NAME_OR_IPV4 = /^[\w-]+(\.[\w-]+)*\.?$/;
const IPV6 = /^[\da-f]*:[\da-f]*:[\da-f:.]*(%\w+)?$/i;

export function hostFault(host = ""): string | undefined {
  if (!host) return "Enter the address of the boat's gateway.";
  if (NAME_OR_IPV4.test(host) || IPV6.test(host)) return undefined;
  return "Enter a name or an address alone, with no port, spaces or slashes.";
}

export function portFault(port = NaN): string | undefined {
  const valid = Number.isInteger(port) && port >= 1 && port <= 65535;
  return valid ? undefined : "Enter a port from 1 to 65535.";
}

/** What keeps a choice from connecting, by field. */
export function choiceFaults({ kind, host, port }: SourceChoice) {
  return {
    host: needsHost(kind) ? hostFault(host?.trim()) : undefined,
    port: kind === "internal" ? undefined : portFault(port),
  };
}
