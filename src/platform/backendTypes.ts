export interface BackendLink {
  /** Such as `https://sail.example.org`. A phone build may have none. */
  origin(): string | undefined;
  fetch(
    url: string,
    init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
  ): Promise<Response>;
}
