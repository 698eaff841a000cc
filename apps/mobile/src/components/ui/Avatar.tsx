import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'violet', 'error'];

/** The same username always gets the same tone. */
export function getAvatarTone(username: string): Tone {
  const checksum = [...username].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ username, size = 40 }: { username: string; size?: number }): ReactElement {
  const { foreground, background } = useTheme().tones[getAvatarTone(username)];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: background,
      }}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {username.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}
