import {createApi, readData, type Api} from '../../api/client';
import {createDatabase, type Database} from '../../database/database';
import {migrateDatabase} from '../../database/migrate';
import {syncAccount} from '../../sync/syncEngine';
import {openNodeSqlDriver} from './sqlDriver';

/** The app's database, API client and sync engine, with no screens. */
export class HeadlessPhone {
  readonly api: Api;
  userId = '';
  /** Carries each request. Replace it to delay, drop or reroute them. */
  sendRequest = (request: Request): Promise<Response> => fetch(request);

  private constructor(
    readonly serverUrl: string,
    readonly database: Database,
  ) {
    const items = new Map<string, string>();
    this.api = createApi({
      apiUrl: serverUrl,
      fetch: (input, options) => this.sendRequest(new Request(input, options)),
      secureStore: {
        getItem: async key => items.get(key) ?? null,
        async setItem(key, value) {
          items.set(key, value);
        },
        async removeItem(key) {
          items.delete(key);
        },
      },
    });
  }

  static async create(serverUrl: string): Promise<HeadlessPhone> {
    const driver = openNodeSqlDriver(':memory:');
    await migrateDatabase(driver);
    return new HeadlessPhone(serverUrl, createDatabase(driver));
  }

  /** Signs in with the code from the development server's mail sink. */
  async signIn(email: string): Promise<void> {
    await this.api.anonymous.POST('/auth/email/request', {body: {email}});
    const code = await fetchMailedCode(this.serverUrl, email);
    const {token, account} = await readData(
      this.api.anonymous.POST('/auth/email/verify', {body: {email, code}}),
    );
    await this.api.setSessionToken(token);
    this.userId = account.userId;
  }

  syncAccount() {
    const {signal} = new AbortController();
    return syncAccount(
      {database: this.database, api: this.api, signal},
      this.userId,
    );
  }
}

/** Returns the newest code that the development server mailed to `email`. */
export async function fetchMailedCode(
  serverUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`,
  );
  const [mail]: {subject: string}[] = await response.json();
  return mail.subject.replace(/\D/g, '');
}
