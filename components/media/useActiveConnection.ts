import {selectSignedInUserId} from '../../store/account';
import {
  selectDiscogsConnection,
  type DiscogsConnection,
} from '../../store/discogs';
import {useAppSelector} from '../../store/store';

/** The Discogs connection, or null while the account's session has expired. */
export function useActiveConnection(): DiscogsConnection | null {
  return useAppSelector(state =>
    selectSignedInUserId(state) === null
      ? null
      : selectDiscogsConnection(state),
  );
}
