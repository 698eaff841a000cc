import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SummaryControls } from '../../hooks/session/useSessionSummary';
import { spacing } from '../../theme';
import { BottomBar, Button, Notice } from '../ui';

export function SummaryActions({ controls }: { controls: SummaryControls }): ReactElement {
  const { t } = useTranslation();
  const { pendingAction } = controls;
  return (
    <>
      {controls.hasSaveFailed && (
        <View style={styles.failure}>
          <Notice tone="error" message={t('session.summary.saveFailed')} />
        </View>
      )}
      <BottomBar>
        <Button
          variant="secondary"
          size="stacked"
          icon="share-outline"
          label={t('session.summary.share')}
          isDisabled={pendingAction !== null}
          onPress={controls.share}
        />
        {controls.canChallenge && (
          <Button
            variant="secondary"
            size="stacked"
            icon="flash-outline"
            label={t('session.summary.challenge')}
            accessibilityLabel={t('session.summary.challengeLabel')}
            isLoading={pendingAction === 'challenge'}
            isDisabled={pendingAction === 'save'}
            onPress={controls.challenge}
          />
        )}
        <Button
          label={t('session.summary.save')}
          isLoading={pendingAction === 'save'}
          isDisabled={pendingAction === 'challenge'}
          onPress={controls.save}
          style={styles.fill}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  failure: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
