import type { TrackPoint } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmergency } from '../../hooks/emergency/useEmergency';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Card, DifficultyDot, Notice, Row, Sheet, Stat, StatRow, Text } from '../ui';

/** Five decimals are about a metre. */
const COORDINATE_DIGIT_COUNT = 5;
const STALE_POSITION_AGE_S = 120;

function PositionCard({ position, ageS }: { position: TrackPoint; ageS: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatHeight, formatLength, formatDuration } = useFormatters();
  const { lat, lon, altM, accuracyM } = position;
  const formatDegrees = (degrees: number): string =>
    `${formatNumber(Math.abs(degrees), COORDINATE_DIGIT_COUNT)}°`;
  const unknown = { value: t('track.emergency.unknown') };
  const accuracy = accuracyM === null ? null : formatLength(accuracyM);
  return (
    <Card>
      <StatRow>
        <Stat
          label={t('track.emergency.latitude')}
          value={`${formatDegrees(lat)} ${t(lat < 0 ? 'track.emergency.south' : 'track.emergency.north')}`}
          size={30}
        />
        <Stat
          label={t('track.emergency.longitude')}
          value={`${formatDegrees(lon)} ${t(lon < 0 ? 'track.emergency.west' : 'track.emergency.east')}`}
          size={30}
        />
      </StatRow>
      <StatRow>
        <Stat
          label={t('track.emergency.altitude')}
          {...(altM === null ? unknown : formatHeight(altM))}
          size={22}
        />
        <Stat
          label={t('track.emergency.accuracy')}
          {...(accuracy ? { value: `±${accuracy.value}`, unit: accuracy.unit } : unknown)}
          size={22}
        />
        <Stat
          label={t('track.emergency.age')}
          value={t('track.emergency.ageValue', { age: formatDuration(Math.max(1, ageS)) })}
          size={22}
        />
      </StatRow>
    </Card>
  );
}

function OpenEmergencySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { position, ageS, hasAccess, nearestSlope, hasCallFailed, call, enableLocation } =
    useEmergency();
  return (
    <Sheet
      isVisible
      title={t('track.emergency.title')}
      subtitle={t('track.emergency.subtitle')}
      onClose={onClose}
      footer={
        <>
          {hasCallFailed && <Notice tone="error" message={t('track.emergency.callFailed')} />}
          <Button
            variant="danger"
            size="large"
            icon="call"
            label={t('track.emergency.call')}
            onPress={call}
          />
        </>
      }
    >
      {position && <PositionCard position={position} ageS={ageS} />}
      {position && ageS > STALE_POSITION_AGE_S && (
        <Notice icon="time-outline" message={t('track.emergency.stale')} />
      )}
      {!position && hasAccess && (
        <Notice tone="primary" icon="locate-outline" message={t('track.emergency.searching')} />
      )}
      {!position && !hasAccess && (
        <Notice
          message={t('track.emergency.noAccess')}
          action={{ label: t('track.emergency.allow'), onPress: enableLocation }}
        />
      )}
      {nearestSlope && (
        <Card style={{ gap: 2 }}>
          <Text variant="label">{t('track.emergency.nearestSlope')}</Text>
          <Row>
            <DifficultyDot difficulty={nearestSlope.slope.difficulty} />
            <Text variant="heading" style={{ flexShrink: 1 }}>
              {nearestSlope.slope.name ?? t('common.unnamedSlope')}
            </Text>
          </Row>
          <Text variant="secondary">
            {t('track.emergency.slopeDistance', {
              resort: nearestSlope.resortName,
              distance: formatLength(nearestSlope.distanceM).text,
            })}
          </Text>
        </Card>
      )}
      <Text variant="secondary">{t('track.emergency.advice')}</Text>
    </Sheet>
  );
}

interface EmergencySheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** The position to read to rescuers, and a call to 112. It uses GPS only while visible. */
export function EmergencySheet({ isVisible, onClose }: EmergencySheetProps): ReactElement | null {
  return isVisible ? <OpenEmergencySheet onClose={onClose} /> : null;
}
