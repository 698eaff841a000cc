import type { Resort } from '@traccia/domain/resorts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../hooks/resorts/useFavorites';
import { IconButton } from '../ui';

export function FavoriteButton({ resort: { id, name } }: { resort: Resort }): ReactElement {
  const { t } = useTranslation();
  const { favoriteIds, toggleFavorite } = useFavorites();
  const isFavorite = favoriteIds.includes(id);
  return (
    <IconButton
      variant="plain"
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'gold' : 'onSurfaceVariant'}
      label={t(isFavorite ? 'resorts.removeFavorite' : 'resorts.addFavorite', { name })}
      onPress={() => toggleFavorite(id)}
    />
  );
}
