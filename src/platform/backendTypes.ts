export interface BackendLink {
  /** Such as `https://sail.example.org`. A phone build may have none. */
  origin(): string | undefined;
  /** The least time that a call is given, where slowness says nothing about the link. */
  leastTimeoutMs?: number;
  fetch(
    url: string,
    init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
  ): Promise<Response>;
}
