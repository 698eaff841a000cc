import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../hooks/track/useTrack';
import { EmergencySheet } from '../emergency/EmergencySheet';
import { ConfirmDialog } from '../ui';

export function TrackDialogs({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { dialog, status } = track;
  const closeDialog = (): void => track.setDialog(null);
  const isOwnSession = status !== 'otherAccount';
  return (
    <>
      <ConfirmDialog
        isVisible={dialog === 'battery'}
        icon="battery-half"
        title={t('track.battery.title')}
        message={t('track.battery.message')}
        confirmLabel={t('track.battery.confirm')}
        buttonSize="large"
        onConfirm={track.acceptBatteryWarning}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'always'}
        icon="location"
        title={t('track.always.title')}
        message={t('track.always.message')}
        confirmLabel={t('track.always.confirm')}
        cancelLabel={t('common.notNow')}
        buttonSize="large"
        onConfirm={() => track.answerAlwaysOffer(true)}
        onCancel={() => track.answerAlwaysOffer(false)}
      />
      <ConfirmDialog
        isVisible={dialog === 'stop'}
        icon="flag"
        title={t(isOwnSession ? 'track.stopDialog.title' : 'track.otherAccount.stopTitle')}
        message={t(isOwnSession ? 'track.stopDialog.message' : 'track.otherAccount.stopMessage')}
        confirmLabel={t('track.stopDialog.confirm')}
        cancelLabel={t(isOwnSession ? 'track.stopDialog.cancel' : 'common.cancel')}
        buttonSize="large"
        onConfirm={track.stop}
        onCancel={closeDialog}
      />
      <EmergencySheet isVisible={dialog === 'emergency'} onClose={closeDialog} />
    </>
  );
}
