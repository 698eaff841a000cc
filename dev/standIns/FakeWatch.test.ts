import type { WatchSnapshot } from '@traccia/domain/watch';
import snapshotFixture from '../../packages/domain/src/watch/fixtures/snapshot.json';
import { FakeClock } from './FakeClock';
import { FakeWatch } from './FakeWatch';
import { FakeWatchLink } from './FakeWatchLink';

function createWatch() {
  const clock = new FakeClock();
  const link = new FakeWatchLink();
  const watch = new FakeWatch(link, clock);
  return {
    watch,
    sendSnapshot: (changes: Partial<WatchSnapshot>) =>
      link.send(JSON.stringify({ ...snapshotFixture, ...changes })),
    advanceSeconds(durationS: number) {
      clock.advance(durationS * 1000);
      watch.runTick();
    },
  };
}

it('ignores a snapshot that arrives out of order', () => {
  const { watch, sendSnapshot } = createWatch();

  sendSnapshot({ sequence: 2, status: 'paused' });
  sendSnapshot({ sequence: 1, status: 'recording' });

  expect(watch.snapshot?.status).toBe('paused');
});

it.each([
  { status: 'recording', expectedElapsedS: 105 },
  { status: 'paused', expectedElapsedS: 100 },
] as const)(
  'shows $expectedElapsedS s five seconds after a $status snapshot of 100 s',
  (testCase) => {
    const { watch, sendSnapshot, advanceSeconds } = createWatch();
    sendSnapshot({ status: testCase.status, elapsedS: 100 });

    advanceSeconds(5);

    expect(watch.getElapsedS()).toBe(testCase.expectedElapsedS);
  },
);

it('is stale 26 seconds after a snapshot', () => {
  const { watch, sendSnapshot, advanceSeconds } = createWatch();
  sendSnapshot({});

  advanceSeconds(26);

  expect(watch.isStale()).toBe(true);
});

it('counts the phone as unreachable when a command has no reply for 9 seconds', () => {
  const { watch, advanceSeconds } = createWatch();
  watch.sendCommand('start');

  advanceSeconds(9);

  expect(watch.isUnreachable()).toBe(true);
});

it('keeps its controls disabled through a snapshot that does not answer its command', () => {
  const { watch, sendSnapshot } = createWatch();
  watch.sendCommand('pause');

  sendSnapshot({ commandId: 'an-earlier-command' });

  expect(watch.canSendCommand()).toBe(false);
});
