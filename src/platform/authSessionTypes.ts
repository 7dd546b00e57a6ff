export interface AuthProvider {
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  phoneRedirect: string;
  browserRedirectPath: string;
  extraParams: Record<string, string>;
}

export interface AuthSession {
  /** Names this device in the account's list. */
  platformLabel: string;
  /** Shows the provider's pages. Gives its access token, or null if the sailor closed them. */
  authorize(provider: AuthProvider): Promise<string | null>;
}
