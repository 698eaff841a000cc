import { useServices } from '../useServices';
import { useSetting } from '../useSetting';

interface Favorites {
  favoriteIds: string[];
  toggleFavorite(resortId: string): void;
}

export function useFavorites(): Favorites {
  const { settingsStore, platform } = useServices();
  const favoriteIds = useSetting('favoriteResortIds');
  return {
    favoriteIds,
    toggleFavorite: (resortId) => {
      platform.haptics.play('selection');
      settingsStore.setState({
        favoriteResortIds: favoriteIds.includes(resortId)
          ? favoriteIds.filter((id) => id !== resortId)
          : [...favoriteIds, resortId],
      });
    },
  };
}
