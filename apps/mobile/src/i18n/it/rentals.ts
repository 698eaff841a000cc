import type { Translations } from '../en';

export const rentals: Translations['rentals'] = {};
