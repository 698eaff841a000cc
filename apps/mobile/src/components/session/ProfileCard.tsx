import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Card, Row, Text } from '../ui';
import { AltitudeProfile } from './AltitudeProfile';
import { createProfile, selectProfileSegments } from './profileData';
import { listSegments, type SessionRoute } from './sessionRoutes';
import { calculateTimeSplit } from './timeSplit';

const ACTIVITIES = [
  { name: 'skiing', barColor: 'primary', textColor: 'primary' },
  { name: 'lifts', barColor: 'onSurfaceVariant', textColor: 'onSurface' },
  { name: 'resting', barColor: 'outline', textColor: 'onSurface' },
] as const;

/** The altitude profile, and the time spent skiing, on lifts and resting. */
export function ProfileCard({
  sessions,
}: {
  sessions: readonly SessionRoute[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const profile = useMemo(
    () => createProfile(sessions, selectProfileSegments(listSegments(sessions))),
    [sessions],
  );
  const timeSplit = calculateTimeSplit(listSegments(sessions));
  if (timeSplit.skiing + timeSplit.lifts === 0) return null;

  return (
    <Card>
      {profile && <AltitudeProfile profile={profile} height={68} />}
      <View style={styles.bar}>
        {ACTIVITIES.filter(({ name }) => timeSplit[name] > 0).map(({ name, barColor }) => (
          <View
            key={name}
            style={[styles.barPart, { flex: timeSplit[name], backgroundColor: colors[barColor] }]}
          />
        ))}
      </View>
      <Row justify="space-between" isWrapping>
        {ACTIVITIES.map(({ name, textColor }) => (
          <Text key={name} variant="secondary">
            <Text variant="secondaryStrong" color={textColor}>
              {formatDuration(timeSplit[name])}
            </Text>
            {` ${t(`session.profile.${name}`)}`}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  barPart: { height: 10, minWidth: 10, borderRadius: radii.pill },
});
