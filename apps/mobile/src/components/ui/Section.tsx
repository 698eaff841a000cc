import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

/** Small capitals above a group of rows. */
export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {title}
    </Text>
  );
}

export function SectionHeading({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
