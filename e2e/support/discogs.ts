import {randomUUID} from 'node:crypto';
import {SERVER_URL} from '../../dev/addresses';
import type {Phone} from './phone';

interface Lists {
  collection: number[];
  wantlist: number[];
}

/** A user of the fake Discogs that no other test shares. */
class DiscogsUser {
  readonly username = `collector-${randomUUID().slice(0, 8)}`;
  private url = `${SERVER_URL}/dev/discogs-accounts/${this.username}`;

  async getLists(): Promise<Lists> {
    return (await fetch(this.url)).json();
  }

  /** Replaces both lists, as the user could on Discogs. */
  async setLists(lists: Partial<Lists> & {isRevoked?: boolean}): Promise<void> {
    await fetch(this.url, {
      method: 'PUT',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({collection: [], wantlist: [], ...lists}),
    });
  }

  /** Gives consent in the browser that the app has opened. */
  async authorize({page}: Phone): Promise<void> {
    const browser = page.frameLocator('iframe[title=Authorization]');
    await browser.getByLabel('Username').fill(this.username);
    await browser.getByRole('button', {name: 'Authorize'}).click();
  }
}

export function openDiscogs({page}: Phone): Promise<void> {
  return page.evaluate(() => window.preview.openScreen('Discogs', {}));
}

export function openRecord({page}: Phone, recordId: string): Promise<void> {
  return page.evaluate(
    id => window.preview.openScreen('RecordDetail', {recordId: id}),
    recordId,
  );
}

/** Signs in as a new user, and stays on the Discogs screen after the import. */
export async function signInWithDiscogs(
  phone: Phone,
  lists: Partial<Lists> = {},
): Promise<DiscogsUser> {
  const user = new DiscogsUser();
  await user.setLists(lists);
  await openDiscogs(phone);
  await phone.pressButton('Sign in with Discogs');
  await user.authorize(phone);
  await phone.getButton('Import again').waitFor();
  return user;
}
