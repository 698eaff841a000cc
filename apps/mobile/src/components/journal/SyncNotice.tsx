import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SavedDay } from '../../hooks/journal/useJournal';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Notice } from '../ui';

interface SyncNoticeProps {
  rejectedDays: readonly SavedDay[];
  hasSyncFailed: boolean;
  onRetry(): void;
}

/** The most important reason that the phone and the account differ, if there is one. */
export function SyncNotice({
  rejectedDays,
  hasSyncFailed,
  onRetry,
}: SyncNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [rejectedDay] = rejectedDays;

  let notice: ComponentProps<typeof Notice>;
  if (rejectedDay) {
    notice = {
      tone: 'error',
      message: t('journal.upload.rejectedDays', { count: rejectedDays.length }),
      action: {
        label: t('journal.upload.showReason'),
        onPress: () => navigation.navigate('DayDetail', { localDate: rejectedDay.localDate }),
      },
    };
  } else if (!isOnline) {
    notice = {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      message: t('journal.upload.offline'),
    };
  } else if (hasSyncFailed) {
    notice = {
      message: t('journal.upload.failed'),
      action: { label: t('common.retry'), onPress: onRetry },
    };
  } else {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
