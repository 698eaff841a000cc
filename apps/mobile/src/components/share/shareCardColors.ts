/** A shared image looks the same in both themes. */
export const shareCardColors = {
  gradient: ['#0B4F9E', '#0B3363', '#0A1A2E'],
  text: '#FFFFFF',
  mutedText: '#B7CDE6',
  record: '#FFC94D',
};
