import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayDetail } from '../../hooks/journal/useDayDetail';
import { useDeletion } from '../../hooks/journal/useDeletion';
import type { LoadedDayState } from '../../hooks/journal/useLoadedDay';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { useShareDay } from '../../hooks/journal/useShareDay';
import type { LoadedDay } from '../../services/journal';
import { NoticeCard } from '../session/NoticeCard';
import { SessionView } from '../session/SessionView';
import { PinsBadge } from '../summary/PinsBadge';
import { DayPins } from '../trophy/DayPins';
import { BottomBar, Button, FloatingPill, IconButton, Notice } from '../ui';
import { DayOptions } from './DayOptions';
import { DeletionDialog } from './DeletionDialog';
import { UploadNotice } from './UploadNotice';

interface DayContentProps {
  day: LoadedDay;
  downloadState: LoadedDayState['downloadState'];
  onRetryDownload(): void;
  onDelete(): void;
}

export function DayContent({
  day,
  downloadState,
  onRetryDownload,
  onDelete,
}: DayContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMetric = useMetricFormatter();
  const shareDay = useShareDay();
  const photoDeletion = useDeletion('deletePhoto');
  const { records, hasRoute, challengeSessionId, ...page } = useDayDetail(day);
  const { localDate, sessions } = day;
  const openReplay = (runStartT?: number): void =>
    navigation.navigate('Replay', { localDate, runStartT });

  return (
    <>
      <SessionView
        {...page}
        sessions={sessions}
        stats={day.stats}
        emptyMapMessage={
          downloadState === 'complete' ? undefined : t(`journal.day.route.${downloadState}`)
        }
        badge={<PinsBadge localDate={localDate} sessions={sessions} />}
        mapActions={<DayOptions day={day} canExport={hasRoute} onDelete={onDelete} />}
        notices={
          <>
            <UploadNotice sessions={sessions} />
            {downloadState === 'failed' && (
              <Notice
                icon="cloud-offline-outline"
                message={t('journal.day.downloadFailed')}
                action={{ label: t('common.retry'), onPress: onRetryDownload }}
              />
            )}
          </>
        }
        footer={<DayPins localDate={localDate} sessions={sessions} />}
        renderRunAction={(run, closeViewer) => (
          <FloatingPill
            icon="play"
            label={t('journal.day.replay')}
            onPress={() => {
              closeViewer();
              openReplay(run.startT);
            }}
          />
        )}
        renderPhotoAction={(photoId) => (
          <IconButton
            icon="trash-outline"
            label={t('journal.photo.delete')}
            onPress={() => photoDeletion.request(photoId)}
          />
        )}
      >
        {records.map(({ metric, value }) => (
          <NoticeCard
            key={metric}
            icon="trophy"
            tone="gold"
            isEmphasized
            title={t(`journal.records.${metric}`)}
            detail={`${t('journal.share.personalRecord')} · ${formatMetric(metric, value).text}`}
            onPress={() => shareDay(day, metric)}
          />
        ))}
      </SessionView>
      <BottomBar>
        <Button
          variant="secondary"
          size="stacked"
          icon="share-outline"
          label={t('journal.share.title')}
          onPress={() => shareDay(day)}
        />
        {challengeSessionId && (
          <Button
            variant="secondary"
            size="stacked"
            icon="flash-outline"
            label={t('session.summary.challenge')}
            accessibilityLabel={t('session.summary.challengeLabel')}
            onPress={() => navigation.navigate('NewChallenge', { sessionId: challengeSessionId })}
          />
        )}
        <Button
          icon="play"
          label={t('journal.day.replay')}
          isDisabled={!hasRoute}
          onPress={() => openReplay()}
          style={styles.replayButton}
        />
      </BottomBar>
      <DeletionDialog subject="photo" deletion={photoDeletion} />
    </>
  );
}

const styles = StyleSheet.create({ replayButton: { flex: 1 } });
