import type { TrailMap } from '@traccia/domain/trailMaps';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { TrailFeature } from '../../../hooks/resorts/useResortMap';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { CardItem, ListRow, SegmentedControl, Sheet } from '../../ui';
import { describeFeature, FeatureStatusBadge, FeatureSymbol } from './FeatureParts';

const GROUPS = ['lifts', 'slopes'] as const;

interface FeatureListProps {
  trailMap: TrailMap;
  onSelect(feature: TrailFeature): void;
}

/** Unnamed features go last. */
function sortByName(features: TrailFeature[]): TrailFeature[] {
  const collator = new Intl.Collator('it', { numeric: true });
  return [...features].sort(
    (a, b) =>
      Number(a.name === null) - Number(b.name === null) ||
      collator.compare(a.name ?? '', b.name ?? ''),
  );
}

function FeatureList({ trailMap, onSelect }: FeatureListProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('lifts');
  const features = useMemo(() => sortByName(trailMap[group]), [trailMap, group]);

  return (
    <View style={styles.content}>
      <SegmentedControl
        label={t('resorts.map.listTitle')}
        value={group}
        onChange={setGroup}
        options={GROUPS.map((value) => ({
          value,
          label: `${t(`resorts.map.${value}`)} · ${trailMap[value].length}`,
        }))}
      />
      <FlatList
        key={group}
        data={features}
        initialNumToRender={12}
        renderItem={({ item, index }) => {
          const { name, kind } = describeFeature(item, t);
          return (
            <CardItem index={index} itemCount={features.length}>
              <ListRow
                title={name}
                subtitle={`${kind} · ${formatLength(item.lengthM).text}`}
                leading={<FeatureSymbol feature={item} />}
                trailing={<FeatureStatusBadge feature={item} />}
                onPress={() => onSelect(item)}
              />
            </CardItem>
          );
        }}
      />
    </View>
  );
}

interface FeatureListSheetProps extends FeatureListProps {
  isVisible: boolean;
  onClose(): void;
}

export function FeatureListSheet({
  isVisible,
  onClose,
  ...listProps
}: FeatureListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('resorts.map.listTitle')}
      subtitle={listProps.trailMap.resortName}
      isScrollable={false}
      onClose={onClose}
    >
      <FeatureList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
