import type { ReactElement } from 'react';
import { DEMO_USERNAME } from '../../seed/testLogins';
import type { Preview } from '../Preview';

function describeNextStep(preview: Preview): string {
  const { player, services } = preview;
  const { status } = services.recorder.store.getState();
  const isRouteFinished = player.nextIndex >= (player.route?.points.length ?? 0);

  if (preview.getUsername() === null) {
    return `Choose a test login. ${DEMO_USERNAME} has two seasons of days in the Journal tab.`;
  }
  if (status === 'stopped') return 'Review the day in the app, then save or discard it.';
  if (status === 'paused' || status === 'interrupted') return 'Press Resume on the Track tab.';
  if (status === 'recording') {
    if (player.isSkipping) return 'Skiing the rest of the day…';
    if (isRouteFinished) return 'The route has ended. Press the red Stop button on the Track tab.';
    return player.isPlaying
      ? 'Watch the day on the Track tab, or press Skip to end.'
      : 'Press Play route to ski, or Skip to end for the whole day at once.';
  }
  return isRouteFinished
    ? 'To record another day, press Next day and choose a sample day.'
    : 'To record a day, press Start on the Track tab.';
}

/** Leads a first-time visitor from a test login to a saved day. */
export function NextStep({ preview }: { preview: Preview }): ReactElement {
  return <p className="next-step">{describeNextStep(preview)}</p>;
}
