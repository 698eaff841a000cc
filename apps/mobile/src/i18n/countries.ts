import type { Language } from '@traccia/domain/accounts';
import { getName, getNames, registerLocale } from 'i18n-iso-countries/index';
import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(italianNames);

export function getCountryName(countryCode: string, language: Language): string {
  return getName(countryCode, language) ?? countryCode;
}

export function listCountries(language: Language): { code: string; name: string }[] {
  const collator = new Intl.Collator(language);
  return Object.entries(getNames(language))
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => collator.compare(a.name, b.name));
}
