import {setAccount} from '../../store/account';
import {setDiscogsStatus, type DiscogsConnection} from '../../store/discogs';
import type {AppStore} from '../../store/store';

type ConnectionFields = Partial<Omit<DiscogsConnection, 'wantlist'>> & {
  wantlist?: Partial<DiscogsConnection['wantlist']>;
};

/** The server's status for a connection that has no work to do. */
export function createDiscogsStatus(fields: ConnectionFields = {}) {
  const connection: DiscogsConnection = {
    username: 'collector',
    isRevoked: false,
    delay: null,
    importedAt: null,
    collectionImport: null,
    ...fields,
    wantlist: {
      isReading: false,
      readAt: Date.UTC(2026, 0, 1),
      revision: 0,
      pendingReleaseIds: [],
      refusedReleaseIds: [],
      ...fields.wantlist,
    },
  };
  return {connection};
}

/** Puts the store in the signed-in state, with `status` from the server. */
export function setTestAccount(
  store: AppStore,
  status?: {connection: DiscogsConnection | null},
): void {
  store.dispatch(
    setAccount({userId: 'user', provider: 'email', displayName: null}),
  );
  if (status !== undefined) {
    store.dispatch(setDiscogsStatus(status));
  }
}
