import type {OAuthBrowser} from '../../services/oauthBrowser';

export class FakeOAuthBrowser implements OAuthBrowser {
  readonly returnUrl = 'riffle://discogs';
  readonly openedUrls: string[] = [];
  /** The query string of the redirect; null simulates closing the browser. */
  returnQuery: string | null = 'oauth_verifier=verifier';

  async authorize(authorizeUrl: string): Promise<string | null> {
    this.openedUrls.push(authorizeUrl);
    return this.returnQuery === null
      ? null
      : `${this.returnUrl}?${this.returnQuery}`;
  }
}
