import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { devApiClient } from '../devApiClient';
import { Section } from './controls';
import type { SectionProps } from './SectionProps';

const SPEED_FACTORS = [1, 10, 60, 600];

export function RouteSection({ preview, runAction }: SectionProps): ReactElement {
  const { player, standIns } = preview;
  const { data: resorts = [] } = useQuery({
    queryKey: ['resorts'],
    queryFn: devApiClient.getResorts,
  });
  const pointCount = player.route?.points.length ?? 0;
  const isWaiting = player.isPlaying && !standIns.location.isTracking;

  return (
    <Section title="Route playback">
      <div className="buttons">
        <select
          aria-label="Sample day"
          value=""
          onChange={({ target: { value } }) => runAction(() => preview.loadSampleDay(value))}
        >
          <option value="">Sample day at…</option>
          {resorts
            .filter(({ bounds }) => bounds !== null)
            .map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
        </select>
        <label className="file-button">
          CSV or GPX file…
          <input
            type="file"
            accept=".csv,.gpx"
            value=""
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) runAction(async () => preview.loadTrackFile(file.name, await file.text()));
            }}
          />
        </label>
      </div>
      <div className="row">
        {player.route?.name ?? 'No route'}
        <span>
          {player.nextIndex} of {pointCount} points
        </span>
      </div>
      <progress aria-label="Playback progress" value={player.nextIndex} max={pointCount} />
      <div className="buttons">
        {SPEED_FACTORS.map((speedFactor) => (
          <button
            key={speedFactor}
            aria-pressed={player.speedFactor === speedFactor}
            onClick={() => runAction(() => player.setSpeedFactor(speedFactor))}
          >
            {speedFactor}×
          </button>
        ))}
      </div>
      <div className="buttons">
        <button
          className="primary"
          disabled={player.nextIndex >= pointCount}
          onClick={() => runAction(() => (player.isPlaying ? player.pause() : player.play()))}
        >
          {player.isPlaying ? 'Pause route' : 'Play route'}
        </button>
        <button
          disabled={!standIns.location.isTracking || player.nextIndex >= pointCount}
          onClick={() => runAction(() => player.playToEnd())}
        >
          Skip to end
        </button>
        <button onClick={() => runAction(() => player.rewind())}>Rewind</button>
      </div>
      {isWaiting && <p role="status">The route begins when you press Start on the Track tab.</p>}
    </Section>
  );
}
