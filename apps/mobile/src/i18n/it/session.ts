import type { Translations } from '../en';

export const session: Translations['session'] = {};
