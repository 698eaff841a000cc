import { StackActions, useNavigation } from '@react-navigation/native';
import { selectBulletin } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePublicResource } from '../../hooks/usePublicResource';
import { getBulletinsResource } from '../../services/resorts/resources';
import { Notice } from '../ui';

const HIGH_DANGER_LEVEL = 4;

/** Accompanies all off-piste advice. Without a valid bulletin it calls the danger unknown. */
export function AvalancheNotice({ resortId }: { resortId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bulletins = usePublicResource(getBulletinsResource(resortId));
  const selection = selectBulletin(bulletins.copy?.value ?? [], useCurrentTime());
  const level = selection.status === 'valid' ? selection.bulletin.dangerLevel : null;
  const danger =
    level === null
      ? t('rentals.avalanche.unknown')
      : t('rentals.avalanche.danger', {
          level,
          name: t(`resorts.safety.levels.level${level}`).toLowerCase(),
        });

  return (
    <Notice
      icon="warning"
      tone={level !== null && level >= HIGH_DANGER_LEVEL ? 'error' : 'warning'}
      message={`${danger} ${t('rentals.avalanche.kit')}`}
      action={{
        label: t('rentals.avalanche.action'),
        onPress: () =>
          navigation.dispatch(StackActions.popTo('ResortDetail', { resortId, tab: 'safety' })),
      }}
    />
  );
}
