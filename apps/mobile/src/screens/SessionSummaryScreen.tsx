import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionView } from '../components/session/SessionView';
import { DayComparison, NewRecords } from '../components/summary/Achievements';
import { EmptySummary } from '../components/summary/EmptySummary';
import { PinsBadge } from '../components/summary/PinsBadge';
import { SummaryActions } from '../components/summary/SummaryActions';
import { SummaryNotices } from '../components/summary/SummaryNotices';
import { DayPins } from '../components/trophy/DayPins';
import { ConfirmDialog, FloatingPill, Notice, Screen } from '../components/ui';
import { useSessionSummary } from '../hooks/session/useSessionSummary';
import { useStoppedSession, type StoppedSession } from '../hooks/session/useStoppedSession';
import { useSummaryHeading } from '../hooks/session/useSummaryHeading';

function SummaryContent({ stopped }: { stopped: StoppedSession }): ReactElement {
  const { t } = useTranslation();
  const { summary, trailMaps } = stopped;
  const heading = useSummaryHeading(summary);
  const controls = useSessionSummary(stopped);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { comparison, localDate, daySessions, openTrim } = controls;
  const confirmDiscard = (): void => setIsDiscardVisible(true);

  return (
    <>
      {controls.canSave ? (
        <Screen isFullBleed>
          <SessionView
            {...heading}
            sessions={controls.routes}
            stats={summary.analysis.stats}
            photos={controls.photos}
            trailMaps={trailMaps}
            timeZone={summary.timeZone}
            mapActions={
              <>
                <FloatingPill
                  icon="cut-outline"
                  label={t('session.trim.title')}
                  onPress={openTrim}
                />
                <FloatingPill
                  color="error"
                  label={t('session.summary.discard')}
                  onPress={confirmDiscard}
                />
              </>
            }
            badge={<PinsBadge localDate={localDate} sessions={daySessions} />}
            notices={<SummaryNotices stopped={stopped} onTrim={openTrim} />}
            footer={
              <>
                {comparison && <DayComparison comparison={comparison} />}
                <DayPins localDate={localDate} sessions={daySessions} />
              </>
            }
            onDrivePress={openTrim}
          >
            {comparison && <NewRecords comparison={comparison} />}
          </SessionView>
          <SummaryActions controls={controls} />
        </Screen>
      ) : (
        <EmptySummary
          {...heading}
          isAutoStopped={stopped.session.stop?.reason === 'noMovement'}
          onDiscard={confirmDiscard}
        />
      )}
      <ConfirmDialog
        isVisible={isDiscardVisible}
        isDestructive
        icon="trash-outline"
        title={t('session.summary.discardTitle')}
        message={t('session.summary.discardMessage')}
        confirmLabel={t('session.summary.discard')}
        cancelLabel={t('session.summary.keep')}
        isLoading={controls.pendingAction === 'discard'}
        onConfirm={controls.discard}
        onCancel={() => setIsDiscardVisible(false)}
      >
        {controls.hasDiscardFailed && (
          <Notice tone="error" message={t('session.summary.discardFailed')} />
        )}
      </ConfirmDialog>
    </>
  );
}

export function SessionSummaryScreen(): ReactElement | null {
  const stopped = useStoppedSession();
  return stopped && <SummaryContent stopped={stopped} />;
}
