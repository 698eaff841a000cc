import { createReplayStore } from './replayStore';

describe('replay store', () => {
  it('stops at the end', () => {
    const store = createReplayStore(1000, true);

    store.getState().advance(1500);

    expect(store.getState()).toMatchObject({ positionMs: 1000, isPlaying: false });
  });

  it('starts again when played at the end', () => {
    const store = createReplayStore(1000, false);
    store.getState().seekTo(1000);

    store.getState().togglePlayback();

    expect(store.getState()).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  it.each([
    [-200, 0],
    [1200, 1000],
  ])('clamps a seek to %i to %i', (positionMs, expected) => {
    const store = createReplayStore(1000, false);

    store.getState().seekTo(positionMs);

    expect(store.getState().positionMs).toBe(expected);
  });
});
