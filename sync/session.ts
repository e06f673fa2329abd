import {readData} from '../api/client';
import {clearAccount, setAccount, type Account} from '../store/account';
import type {AppRuntime} from '../store/runtime';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** The reply of every sign-in route. */
export interface SignInReply {
  token: string;
  account: Account;
}

export async function completeSignIn(
  {api, store}: AppRuntime,
  {token, account}: SignInReply,
): Promise<void> {
  // Stops the previous account's tasks before they could use the new token.
  store.dispatch(clearAccount());
  await api.setSessionToken(token);
  store.dispatch(setAccount(account));
}

async function clearSession({api, store}: AppRuntime): Promise<void> {
  store.dispatch(clearAccount());
  await api.setSessionToken(null);
}

/** The phone's rows and queue are kept. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  // Signing out works offline too. The only copy of the token is then erased,
  // and the session expires on the server.
  await runtime.api.bearer
    .DELETE('/auth/session', {timeoutMs: SIGN_OUT_TIMEOUT_MS})
    .catch(() => undefined);
  await clearSession(runtime);
}

/** Deletes the server's data. The phone's rows are kept. */
export async function deleteAccount(runtime: AppRuntime) {
  const reply = await readData(runtime.api.bearer.DELETE('/account'));
  await clearSession(runtime);
  return reply;
}
