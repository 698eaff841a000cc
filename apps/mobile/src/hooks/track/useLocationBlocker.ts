import { findLocationBlocker, type LocationBlocker } from '../../services/recording/startBlockers';
import { useLocationAccess } from '../useLocationAccess';

/** Why location is unusable for recording. */
export function useLocationBlocker(): LocationBlocker | null {
  const { access } = useLocationAccess();
  return access && findLocationBlocker(access);
}
