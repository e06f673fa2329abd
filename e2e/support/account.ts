import {randomUUID} from 'node:crypto';
import {SERVER_URL} from '../../dev/addresses';
import {fetchMailedCode} from '../../tools/node/headlessPhone';
import type {Phone} from './phone';

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export function openAccount({page}: Phone): Promise<void> {
  return page.evaluate(() => window.preview.openScreen('Account', {}));
}

/** From the Account screen. Resolves to the mailed code. */
export async function requestCode(
  phone: Phone,
  email: string,
): Promise<string> {
  await phone.pressButton('Continue with email');
  await phone.screen.getByLabel('Email address').fill(email);
  await phone.pressButton('Send code');
  await phone.screen.getByText('Check your email').waitFor();
  return fetchMailedCode(SERVER_URL, email);
}

export function enterCode(phone: Phone, code: string): Promise<void> {
  return phone.screen.getByLabel('Six-digit code').fill(code);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function signInByEmail(
  phone: Phone,
  email: string,
): Promise<void> {
  await enterCode(phone, await requestCode(phone, email));
  await phone.screen.getByText('Signed in with email').waitFor();
}

export function waitUntilSynced(phone: Phone): Promise<void> {
  return phone.screen.getByText('Up to date').waitFor();
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.pressButton('Sign out');
  await phone.pressSheetButton('Sign out');
}
