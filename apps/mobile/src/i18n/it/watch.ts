import type { Translations } from '../en';

export const watch: Translations['watch'] = {};
