import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface JoinState {
  join(): void;
  isJoining: boolean;
  error: Error | null;
}

export function useJoinTrophy(): JoinState {
  const { t } = useTranslation();
  const { api, account, platform } = useServices();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await api.send('POST', '/trophy/join');
      await account.refreshUser();
    },
    onSuccess() {
      platform.haptics.play('success');
      showToast(t('trophy.invitation.joined'));
    },
  });
  return { join: () => mutate(), isJoining: isPending, error };
}
