export interface OAuthBrowser {
  /** The URL whose opening ends the browser session. */
  returnUrl: string;
  /**
   * Shows `authorizeUrl`. Resolves to `returnUrl` with its query string, or to
   * null when the user closes the browser.
   */
  authorize(authorizeUrl: string): Promise<string | null>;
}
