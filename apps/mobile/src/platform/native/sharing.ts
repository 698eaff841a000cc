import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../files';

export const nativeSharing: Sharing = {
  async shareView(view, size) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    // iOS returns a path and Android a URI.
    const uri = location.startsWith('file://') ? location : `file://${location}`;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
