import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BottomBar, Button, Notice } from '../ui';

interface SubmitBarProps {
  label: string;
  form: { formError: string | null; isSubmitting: boolean; submit(): void };
}

/** A form's main button, which becomes Retry after a failure. */
export function SubmitBar({
  label,
  form: { formError, isSubmitting, submit },
}: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <View style={styles.column}>
        {formError !== null && <Notice tone="error" message={formError} />}
        <Button
          label={formError === null ? label : t('common.retry')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: spacing.sm } });
