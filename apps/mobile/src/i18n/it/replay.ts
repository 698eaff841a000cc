import type { Translations } from '../en';

export const replay: Translations['replay'] = {};
