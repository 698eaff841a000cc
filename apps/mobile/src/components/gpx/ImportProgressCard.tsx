import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportProgress } from '../../hooks/gpx/useGpxImport';
import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Card, Figure, Row, Text } from '../ui';

export function ImportProgressCard({ progress }: { progress: ImportProgress }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress.share * 100);
  const title = t('gpx.progress', { number: progress.fileNumber, total: progress.fileCount });
  return (
    <Card tone="primary">
      <Row gap="md">
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" numberOfLines={1}>
            {progress.fileName}
          </Text>
        </View>
        <Figure value={String(percent)} unit="%" />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  texts: { flex: 1 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
