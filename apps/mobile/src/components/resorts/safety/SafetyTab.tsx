import type { Resort } from '@traccia/domain/resorts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublicResource } from '../../../hooks/usePublicResource';
import { getBulletinsResource } from '../../../services/resorts/resources';
import { EmergencySheet } from '../../emergency/EmergencySheet';
import { CardGroup, ListRow, OfflineNotice, Sheet } from '../../ui';
import { PendingContent, TabContent } from '../ResortContent';
import { BulletinSection } from './BulletinSection';

const SLOPE_RULES = [
  { key: 'helmet', icon: 'material:racing-helmet' },
  { key: 'insurance', icon: 'shield-checkmark' },
  { key: 'alcohol', icon: 'material:glass-cocktail-off' },
  { key: 'offPiste', icon: 'material:shovel' },
] as const;

export function SafetyTab({ resort }: { resort: Resort }): ReactElement {
  const { t } = useTranslation();
  const resource = usePublicResource(getBulletinsResource(resort.id));
  const { copy, isOutdated, refresh } = resource;
  const [openSheet, setOpenSheet] = useState<'emergency' | 'rules' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <TabContent onRefresh={refresh}>
      {copy && isOutdated && (
        <OfflineNotice updatedT={copy.receivedT} timeZone={resort.timeZone} onRetry={refresh} />
      )}
      {copy ? (
        <BulletinSection bulletins={copy.value} timeZone={resort.timeZone} />
      ) : (
        <PendingContent resource={resource} blockHeights={[260, 80]} />
      )}
      <CardGroup>
        <ListRow
          icon="call"
          tone="error"
          title={t('resorts.safety.emergency')}
          subtitle={t('resorts.safety.emergencyHint')}
          onPress={() => setOpenSheet('emergency')}
        />
        {resort.country === 'IT' && (
          <ListRow
            icon="shield-checkmark"
            title={t('resorts.safety.rulesTitle')}
            subtitle={t('resorts.safety.rulesHint')}
            onPress={() => setOpenSheet('rules')}
          />
        )}
      </CardGroup>
      <EmergencySheet isVisible={openSheet === 'emergency'} onClose={closeSheet} />
      <Sheet
        isVisible={openSheet === 'rules'}
        title={t('resorts.safety.rulesTitle')}
        subtitle={t('resorts.safety.rulesDate')}
        onClose={closeSheet}
      >
        <CardGroup>
          {SLOPE_RULES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`resorts.safety.rules.${key}.title`)}
              subtitle={t(`resorts.safety.rules.${key}.text`)}
            />
          ))}
        </CardGroup>
      </Sheet>
    </TabContent>
  );
}
