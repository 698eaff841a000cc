import { selectBulletin, type Bulletin } from '@traccia/domain/conditions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { Card, CardGroup, Icon, ListRow, Row, Sheet, Text } from '../../ui';
import { BulletinText } from './BulletinText';
import { DangerCard } from './DangerCard';
import { DangerLevelTile } from './DangerLevelTile';
import { ProblemList } from './ProblemList';

interface OtherBulletinProps {
  isUpcoming: boolean;
  bulletin: Bulletin;
  timeZone: string;
}

/** A bulletin that is not valid now. An expired one never gets the scale's colours. */
function OtherBulletin({ isUpcoming, bulletin, timeZone }: OtherBulletinProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { dangerLevel, validFrom } = bulletin;
  const title = t(isUpcoming ? 'resorts.safety.upcoming' : 'resorts.safety.lastBulletin');
  const level = `${dangerLevel} · ${t(`resorts.safety.levels.level${dangerLevel}`)}`;
  const subtitle = isUpcoming
    ? t('resorts.safety.upcomingFrom', {
        level,
        time: formatRecentTime(Date.parse(validFrom), timeZone),
      })
    : t('resorts.safety.expiredLevel', { level });

  return (
    <>
      <CardGroup>
        <ListRow
          title={title}
          subtitle={subtitle}
          icon="document-text"
          tone="neutral"
          leading={isUpcoming ? <DangerLevelTile level={dangerLevel} size={38} /> : undefined}
          onPress={() => setIsOpen(true)}
        />
      </CardGroup>
      <Sheet isVisible={isOpen} title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
        <BulletinText bulletin={bulletin} timeZone={timeZone} />
        <ProblemList problems={bulletin.problems} />
      </Sheet>
    </>
  );
}

export function BulletinSection({
  bulletins,
  timeZone,
}: {
  bulletins: Bulletin[];
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { status, bulletin, upcoming } = selectBulletin(bulletins, useCurrentTime());

  return (
    <>
      {status === 'valid' ? (
        <>
          <DangerCard bulletin={bulletin} timeZone={timeZone} />
          <ProblemList problems={bulletin.problems} />
        </>
      ) : (
        <Card tone="warning">
          <Text variant="label">{t('resorts.safety.danger')}</Text>
          <Row>
            <Icon name="help-circle" size={32} color="warning" />
            <Text variant="subtitle" role="heading" style={{ flex: 1 }}>
              {t(`resorts.safety.${status}Title`)}
            </Text>
          </Row>
          <Text>
            {bulletin
              ? t('resorts.safety.expiredMessage', {
                  time: formatRecentTime(Date.parse(bulletin.validUntil), timeZone),
                })
              : t('resorts.safety.missingMessage')}
          </Text>
        </Card>
      )}
      {status === 'expired' && (
        <OtherBulletin isUpcoming={false} bulletin={bulletin} timeZone={timeZone} />
      )}
      {upcoming && <OtherBulletin isUpcoming bulletin={upcoming} timeZone={timeZone} />}
    </>
  );
}
