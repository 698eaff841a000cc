import type { Translations } from '../en';

export const resorts: Translations['resorts'] = {};
