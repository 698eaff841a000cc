import type { Language } from '@traccia/domain/accounts';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n } from '../i18n/createI18n';
import { createDateFormatters, type DateFormatters } from '../i18n/dateFormatters';
import { createQuantityFormatters, type QuantityFormatters } from '../i18n/quantityFormatters';
import type { PlatformServices } from '../platform/PlatformServices';
import type { SettingsStore } from '../store/settingsStore';

export interface Formatters extends QuantityFormatters, DateFormatters {
  language: Language;
}

export interface Localization {
  i18n: i18n;
  formattersStore: StoreApi<Formatters>;
}

/** Translations and formatters that follow the settings and the device. */
export function createLocalization(
  { device, clock, lifecycle }: PlatformServices,
  settingsStore: SettingsStore,
): Localization {
  const translator = createI18n('en');

  function createFormatters(): Formatters {
    const settings = settingsStore.getState();
    const deviceLanguage = device.getLanguageCode() === 'it' ? 'it' : 'en';
    const language = settings.language === 'system' ? deviceLanguage : settings.language;
    return {
      language,
      ...createQuantityFormatters(language, settings.units),
      ...createDateFormatters({
        language,
        clock,
        deviceTimeZone: device.getTimeZone(),
        translate: translator.getFixedT(language),
      }),
    };
  }

  const formattersStore = createStore(createFormatters);

  function applySettings(): void {
    const formatters = createFormatters();
    if (formatters.language !== translator.language)
      void translator.changeLanguage(formatters.language);
    formattersStore.setState(formatters);
  }

  applySettings();
  settingsStore.subscribe((settings, previous) => {
    if (settings.language !== previous.language || settings.units !== previous.units)
      applySettings();
  });
  lifecycle.subscribe((isForeground) => {
    if (isForeground) applySettings();
  });
  return { i18n: translator, formattersStore };
}
