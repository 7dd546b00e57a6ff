import { InputError } from "@/bytes/errors";

export interface SourceAccess {
  /** The operator's address for the source. Its host is allowed, and alone gets credentials. */
  url: string;
  /** Further hosts: `files.example.org`, `files.example.org:8443` or `*.example.org`. */
  allowedHosts?: readonly string[];
  /** The Authorization header's value. A login in `url` serves as a Basic one. */
  authorization?: string;
}

/** Which addresses the server may fetch for a source, and which of them get its credentials. */
export function addressRules({ url, allowedHosts = [], authorization }: SourceAccess) {
  const home = URL.canParse(url) ? new URL(url) : undefined;
  if (!home || !isWeb(home)) {
    throw new InputError("A chart source's address starts with https:// or http://.");
  }
  const patterns = allowedHosts.map(hostPattern);
  const login = decodeURIComponent(`${home.username}:${home.password}`);
  const secret =
    authorization ?? (login !== ":" && `Basic ${Buffer.from(login).toString("base64")}`);

  return {
    /** The address to fetch, or the reason why not. `from` is the address that redirected. */
    check(address: string, from?: URL): URL | string {
      const next = URL.canParse(address, from?.href) ? new URL(address, from) : undefined;
      if (!next || !isWeb(next)) return "The chart source's link is not a web address.";
      if (next.host !== home.host && !patterns.some((matches) => matches(next))) {
        return `The chart source links to ${next.host}, which this server's operator has not allowed.`;
      }
      if (from?.protocol === "https:" && next.protocol === "http:") {
        return "The chart source redirected from HTTPS to plain HTTP.";
      }
      next.username = next.password = "";
      return next;
    },

    credentialsFor: (to: URL): Record<string, string> =>
      secret && to.origin === home.origin ? { authorization: secret } : {},
  };
}

const isWeb = (url: URL) => url.protocol === "https:" || url.protocol === "http:";

/** A host with no port stands for the scheme's usual port only. */
function hostPattern(text: string): (url: URL) => boolean {
  const [, wildcard, name, port] =
    /^(\*\.)?([^\s/:@*?#]+|\[[\da-f:]+\])(?::(\d+))?$/i.exec(text) ?? [];
  if (!name || !URL.canParse(`http://${name}`)) {
    throw new InputError("An allowed host is written as name, name:port or *.name.");
  }
  const { hostname } = new URL(`http://${name}`);
  return (url) => {
    const usualPort = url.protocol === "https:" ? "443" : "80";
    const isNamed = wildcard ? url.hostname.endsWith(`.${hostname}`) : url.hostname === hostname;
    return isNamed && (url.port || usualPort) === (port ?? usualPort);
  };
}
