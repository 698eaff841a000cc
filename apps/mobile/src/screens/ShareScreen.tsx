import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScaledPreview } from '../components/share/ScaledPreview';
import { ShareCard } from '../components/share/ShareCard';
import { BottomBar, Button, Screen, SegmentedControl, StackHeader } from '../components/ui';
import { SHARE_CARD_SIZES, useShareCard } from '../hooks/journal/useShareCard';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function ShareScreen({ route }: RootScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const { cardRef, format, setFormat, isSharing, shareImage } = useShareCard();
  return (
    <Screen>
      <StackHeader title={t('journal.share.title')} />
      <View style={styles.content}>
        <ScaledPreview size={SHARE_CARD_SIZES[format]}>
          <ShareCard ref={cardRef} achievement={route.params} format={format} />
        </ScaledPreview>
        <SegmentedControl
          label={t('journal.share.format')}
          options={[
            { value: 'story', label: t('journal.share.story') },
            { value: 'square', label: t('journal.share.square') },
          ]}
          value={format}
          onChange={setFormat}
        />
      </View>
      <BottomBar>
        <Button
          icon="share-outline"
          label={t('journal.share.action')}
          isLoading={isSharing}
          onPress={shareImage}
          style={styles.button}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  button: { flex: 1 },
});
