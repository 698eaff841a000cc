import type { Translations } from '../en';

export const track: Translations['track'] = {};
