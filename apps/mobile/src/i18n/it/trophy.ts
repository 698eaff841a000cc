import type { Translations } from '../en';

export const trophy: Translations['trophy'] = {};
