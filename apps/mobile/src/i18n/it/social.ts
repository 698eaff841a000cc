import type { Translations } from '../en';

export const social: Translations['social'] = {};
