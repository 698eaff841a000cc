import { CHALLENGE_PINS, TRACKED_DAY_PINS, VERTICAL_M_PER_PIN } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { CardGroup, Figure, ListRow, SectionHeading, Text } from '../ui';

export function PinRules(): ReactElement {
  const { t } = useTranslation();
  const height = useFormatters().formatHeight(VERTICAL_M_PER_PIN).text;
  return (
    <>
      <SectionHeading title={t('trophy.rules.title')} />
      <CardGroup>
        <ListRow
          icon="material:ski"
          title={t('trophy.rules.day')}
          subtitle={t('trophy.rules.dayDetail')}
          trailing={<Figure value={`+${TRACKED_DAY_PINS}`} size={24} color="goldText" />}
        />
        <ListRow
          icon="trending-down"
          tone="success"
          title={t('trophy.rules.vertical', { height })}
          subtitle={t('trophy.rules.verticalDetail')}
          trailing={<Figure value="+1" size={24} color="goldText" />}
        />
        <ListRow
          icon="flash"
          tone="violet"
          title={t('trophy.rules.challenge')}
          subtitle={t('trophy.rules.challengeDetail')}
          trailing={<Figure value={`+${CHALLENGE_PINS}`} size={24} color="goldText" />}
        />
      </CardGroup>
      <Text variant="secondary">{t('trophy.rules.ties')}</Text>
    </>
  );
}
