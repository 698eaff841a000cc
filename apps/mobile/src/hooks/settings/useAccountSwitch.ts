import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useUser } from '../useUser';

interface AccountSwitch {
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
}

/** A switch that the server stores. It moves back, with a message, when the change fails. */
export function useAccountSwitch(
  key: 'shareLocation' | 'notifyChallenges' | 'notifyFriendRequests',
): AccountSwitch {
  const { account } = useServices();
  const user = useUser();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const change = useMutation({
    mutationFn: (isOn: boolean) => account.updateUser({ [key]: isOn }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return {
    isOn: change.isPending ? change.variables : (user?.[key] ?? false),
    isDisabled: change.isPending,
    onChange: change.mutate,
  };
}
