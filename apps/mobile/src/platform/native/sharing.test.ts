import { fileContents, resetFileSystem } from '@traccia/dev/testing/mobile/fakeExpoFileSystem';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeSharing } from './sharing';

jest.mock('expo-file-system', () =>
  jest.requireActual('@traccia/dev/testing/mobile/fakeExpoFileSystem'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1350 };

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

it.each([
  { os: 'ios', expectedSize: { width: 360, height: 450 } },
  { os: 'android', expectedSize: SIZE },
] as const)('captures 1080 pixels of width on a 3x $os screen', async ({ os, expectedSize }) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue('file:///tmp/card.png');

  await nativeSharing.shareView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, expect.objectContaining(expectedSize));
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])('shares %s as a file URI', async (location) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  await nativeSharing.shareView(VIEW, SIZE);

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe('file:///tmp/card.png');
});

it('shares text as a cached file, replacing an earlier export', async () => {
  fileContents.set('file:///cache/day.gpx', 'earlier');

  await nativeSharing.shareTextFile({ name: 'day.gpx', mimeType: 'text/xml', text: '<gpx/>' });

  expect(fileContents.get('file:///cache/day.gpx')).toBe('<gpx/>');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/day.gpx', { mimeType: 'text/xml' });
});
