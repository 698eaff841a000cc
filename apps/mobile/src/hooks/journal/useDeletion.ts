import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../useServices';
import { useUser } from '../useUser';

export interface Deletion {
  /** The date or the photo id that awaits confirmation. */
  target: string | null;
  isPending: boolean;
  hasFailed: boolean;
  request(target: string): void;
  confirm(): void;
  cancel(): void;
}

/** The confirmation and the result of deleting a day or a photo. */
export function useDeletion(method: 'deleteDay' | 'deletePhoto', onDeleted?: () => void): Deletion {
  const { journal, platform } = useServices();
  const user = useUser();
  const [target, setTarget] = useState<string | null>(null);
  const deletion = useMutation({
    mutationFn: async () => {
      if (user && target !== null) await journal[method](user.id, target);
    },
    onSuccess: () => {
      platform.haptics.play('warning');
      setTarget(null);
      onDeleted?.();
    },
  });
  return {
    target,
    isPending: deletion.isPending,
    hasFailed: deletion.isError,
    request: (newTarget) => {
      deletion.reset();
      setTarget(newTarget);
    },
    confirm: () => deletion.mutate(),
    cancel: () => setTarget(null),
  };
}
