import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../../shared/ui';
import { useAuth } from './useAuth';

/** Opens the provider's page and reports the result in a toast. A cancel shows nothing. */
export function useSignIn() {
  const auth = useAuth();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => auth.signIn(),
    onSuccess: isSignedIn => {
      if (isSignedIn) {
        showToast({ message: 'ログインしました。' });
      }
    },
    onError: () =>
      showError(
        'ログインできませんでした。通信状況を確認して、もう一度お試しください。',
      ),
  });
  return { signIn: () => mutate(), isSigningIn: isPending };
}
