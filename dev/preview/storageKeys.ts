/** The localStorage keys that an end-to-end test fills before the preview loads. */
export const API_URL_KEY = 'preview:apiUrl';
export const PHONE_SETTINGS_KEY = 'preview:phoneSettings';
