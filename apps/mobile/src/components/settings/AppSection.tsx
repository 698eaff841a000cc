import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSetting } from '../../hooks/useSetting';
import { CardGroup, ListRow, SectionLabel, Sheet } from '../ui';
import { SettingControl } from './SettingControl';

const LANGUAGES = ['system', 'en', 'it'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

const CREDITS = [
  { key: 'trails', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'bulletins', icon: 'warning', url: null },
  { key: 'conditions', icon: 'partly-sunny', url: null },
  { key: 'maps', icon: 'earth', url: null },
  { key: 'fonts', icon: 'text', url: null },
] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const appearance = useSetting('appearance');
  const openUrl = useOpenUrl();
  const [openSheet, setOpenSheet] = useState<'display' | 'credits' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionLabel title={t('settings.app')} />
      <CardGroup>
        <ListRow
          icon="language"
          title={t('settings.display')}
          subtitle={`${t(`settings.languages.${language}`)} · ${t(`settings.appearances.${appearance}`)}`}
          onPress={() => setOpenSheet('display')}
        />
        <ListRow
          icon="information-circle"
          tone="violet"
          title={t('settings.attribution')}
          subtitle={t('settings.attributionHint')}
          onPress={() => setOpenSheet('credits')}
        />
      </CardGroup>
      <Sheet isVisible={openSheet === 'display'} title={t('settings.display')} onClose={closeSheet}>
        <SettingControl
          setting="language"
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        />
        <SettingControl
          setting="appearance"
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
        />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'credits'}
        title={t('settings.attribution')}
        onClose={closeSheet}
      >
        <CardGroup>
          {CREDITS.map(({ key, icon, url }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`settings.credits.${key}.title`)}
              subtitle={t(`settings.credits.${key}.text`)}
              onPress={url ? () => openUrl(url) : undefined}
            />
          ))}
        </CardGroup>
      </Sheet>
    </>
  );
}
