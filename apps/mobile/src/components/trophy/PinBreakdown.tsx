import type { PinCounts } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, Row } from '../ui';

/** One badge for each source of a day's pins. */
export function PinBreakdown({ day }: { day: PinCounts & { verticalM: number } }): ReactElement {
  const { t } = useTranslation();
  const height = useFormatters().formatHeight(day.verticalM).text;
  const { dayPins, verticalPins, challengePins } = day;
  return (
    <Row gap="xs" isWrapping>
      <Badge
        tone="primary"
        icon="material:ski"
        label={t('trophy.breakdown.day', { pins: dayPins })}
      />
      {verticalPins > 0 && (
        <Badge
          tone="success"
          icon="trending-down"
          label={t('trophy.breakdown.vertical', { height, pins: verticalPins })}
        />
      )}
      {challengePins > 0 && (
        <Badge
          tone="violet"
          icon="flash"
          label={t('trophy.breakdown.challenge', { pins: challengePins })}
        />
      )}
    </Row>
  );
}
