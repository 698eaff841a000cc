import { useMutation } from '@tanstack/react-query';
import { useToast } from '../useToast';
import { useSocialErrorMessages } from './useSocialErrorMessages';

interface SocialAction {
  isPending: boolean;
  /** Shows a failure as a toast. */
  run(action: () => Promise<void>): void;
}

export function useSocialAction(): SocialAction {
  const showToast = useToast();
  const { getErrorMessage } = useSocialErrorMessages();
  const { isPending, mutate } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return { isPending, run: (action) => mutate(action) };
}
