import {readData} from '../../api/client';
import {setDiscogsStatus, setOwnImport} from '../../store/discogs';
import type {AppRuntime} from '../../store/runtime';
import type {SignInReply} from '../session';

const VERIFIER_PATTERN = /[?&]oauth_verifier=([^&#]+)/;

/** Resolves to null when the user closes the browser or denies access. */
async function requestAuthorization({api, services}: AppRuntime) {
  const {oauthBrowser} = services;
  const {authorizeUrl, attemptSecret} = await readData(
    api.anonymous.POST('/auth/discogs/attempts', {
      body: {returnUrl: oauthBrowser.returnUrl},
    }),
  );
  const redirectUrl = await oauthBrowser.authorize(authorizeUrl);
  const verifier = redirectUrl?.match(VERIFIER_PATTERN)?.[1];
  return verifier === undefined
    ? null
    : {attemptSecret, verifier: decodeURIComponent(verifier)};
}

/** Resolves to null when the user cancels. */
export async function signInWithDiscogs(
  runtime: AppRuntime,
): Promise<SignInReply | null> {
  const body = await requestAuthorization(runtime);
  return body && readData(runtime.api.anonymous.POST('/auth/discogs', {body}));
}

export async function connectDiscogs(runtime: AppRuntime): Promise<void> {
  const body = await requestAuthorization(runtime);
  if (body !== null) {
    const status = await readData(runtime.api.bearer.PUT('/discogs', {body}));
    runtime.store.dispatch(setDiscogsStatus(status));
  }
}

export async function disconnectDiscogs({api, store}: AppRuntime) {
  store.dispatch(
    setDiscogsStatus(await readData(api.bearer.DELETE('/discogs'))),
  );
}

export async function refreshStatus(
  {api, store}: AppRuntime,
  signal?: AbortSignal,
) {
  const status = await readData(api.bearer.GET('/discogs', {signal}));
  store.dispatch(setDiscogsStatus(status));
  return status;
}

export async function syncWantlist(
  {api, store}: AppRuntime,
  {isManual, signal}: {isManual: boolean; signal?: AbortSignal},
): Promise<void> {
  const status = await readData(
    api.bearer.POST('/discogs/wantlist/sync', {body: {isManual}, signal}),
  );
  store.dispatch(setDiscogsStatus(status));
}

export async function requestImport(
  {api, store}: AppRuntime,
  signal?: AbortSignal,
): Promise<void> {
  const status = await readData(api.bearer.POST('/discogs/imports', {signal}));
  const id = status.connection?.collectionImport?.id;
  store.dispatch(setOwnImport(id === undefined ? null : {id, summary: null}));
  store.dispatch(setDiscogsStatus(status));
}

/** Cancels a running import, or discards the server's copy of a finished one. */
export async function deleteImport(
  {api, store}: AppRuntime,
  importId: string,
  signal?: AbortSignal,
): Promise<void> {
  const status = await readData(
    api.bearer.DELETE('/discogs/imports/{importId}', {
      params: {path: {importId}},
      signal,
    }),
  );
  store.dispatch(setDiscogsStatus(status));
}
