import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../../store/runtime';

/** Asks the server to mail a code to an address. */
export function useCodeRequest(onSent: (email: string) => void) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (email: string) =>
      api.anonymous.POST('/auth/email/request', {body: {email}}),
    onSuccess: (_reply, email) => onSent(email),
  });
}
