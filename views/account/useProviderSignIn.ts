import {useMutation} from '@tanstack/react-query';
import {readData} from '../../api/client';
import {useRuntime} from '../../store/runtime';
import {signInWithDiscogs} from '../../sync/discogs/connection';
import {completeSignIn} from '../../sync/session';

/** Signs in through a provider's own sheet. Cancelling there is not an error. */
export function useProviderSignIn() {
  const runtime = useRuntime();
  const {api, services} = runtime;

  const replyRequests = {
    async apple() {
      const body = await services.appleSignIn.requestCredential();
      return body && readData(api.anonymous.POST('/auth/apple', {body}));
    },
    async google() {
      const body = await services.googleSignIn.requestCredential();
      return body && readData(api.anonymous.POST('/auth/google', {body}));
    },
    discogs: () => signInWithDiscogs(runtime),
  };

  return useMutation({
    async mutationFn(provider: keyof typeof replyRequests) {
      const reply = await replyRequests[provider]();
      if (reply !== null) {
        await completeSignIn(runtime, reply);
      }
    },
  });
}
