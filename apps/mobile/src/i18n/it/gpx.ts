import type { Translations } from '../en';

export const gpx: Translations['gpx'] = {};
