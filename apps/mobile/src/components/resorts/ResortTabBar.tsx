import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { RESORT_TABS, type ResortTab } from '../../navigation/routes';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Text, Touchable } from '../ui';

interface ResortTabBarProps {
  selectedTab: ResortTab;
  onSelect(tab: ResortTab): void;
}

export function ResortTabBar({ selectedTab, onSelect }: ResortTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.max(0, contentWidth - useWindowDimensions().width);

  useEffect(() => {
    const positionRatio = RESORT_TABS.indexOf(selectedTab) / (RESORT_TABS.length - 1);
    scrollViewRef.current?.scrollTo({ x: overflowWidth * positionRatio });
  }, [selectedTab, overflowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setContentWidth}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {RESORT_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <Text
            variant={isNarrow ? 'caption' : 'secondaryStrong'}
            color={tab === selectedTab ? 'primary' : 'onSurfaceVariant'}
          >
            {t(`resorts.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.outline },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
