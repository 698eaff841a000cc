import { unitsSchema } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../components/settings/AccountSection';
import { AppSection } from '../components/settings/AppSection';
import { ProfileCard } from '../components/settings/ProfileCard';
import { SettingControl } from '../components/settings/SettingControl';
import { SharingSection } from '../components/settings/SharingSection';
import { Screen, ScrollContent, StackHeader, Text } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { useUser } from '../hooks/useUser';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { appVersion } = useServices().platform.device;
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <ProfileCard user={user} />
        <SettingControl
          setting="units"
          label={t('settings.units')}
          options={unitsSchema.options.map((value) => ({ value, label: t(`settings.${value}`) }))}
        />
        {user && <SharingSection />}
        <AppSection />
        {user && <AccountSection />}
        <Text variant="secondary" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
