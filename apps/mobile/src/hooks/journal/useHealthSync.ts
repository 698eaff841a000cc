import { useMutation } from '@tanstack/react-query';
import { useServices } from '../useServices';
import { useUser } from '../useUser';

type HealthSyncFailure = 'denied' | 'unavailable' | 'saveFailed';

interface HealthSyncState {
  isOn: boolean;
  isPending: boolean;
  /** Why the last change did not take effect. */
  failure: HealthSyncFailure | null;
  setIsOn(isOn: boolean): void;
}

/** The health sync switch. Turning it on asks for access first, and a refusal leaves it off. */
export function useHealthSync(): HealthSyncState {
  const { account, platform } = useServices();
  const isOn = useUser()?.healthSync ?? false;
  const change = useMutation({
    mutationFn: async (healthSync: boolean): Promise<HealthSyncFailure | null> => {
      if (healthSync) {
        const access = await platform.healthStore.requestAccess();
        if (access !== 'granted') return access;
      }
      await account.updateUser({ healthSync });
      return null;
    },
  });
  return {
    isOn: change.isPending ? change.variables : isOn,
    isPending: change.isPending,
    failure: change.isError ? 'saveFailed' : (change.data ?? null),
    setIsOn: change.mutate,
  };
}
