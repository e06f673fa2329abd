import {useRuntime} from '../../store/runtime';
import {signInWithDiscogs} from '../../sync/discogs/connection';
import type {SignInReply} from '../../sync/session';

/** The returned function resolves to null when the user cancels. */
export function useDiscogsSignIn(): () => Promise<SignInReply | null> {
  const runtime = useRuntime();
  return () => signInWithDiscogs(runtime);
}
