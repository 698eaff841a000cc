import { RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';
import { HOUR_MS } from '@traccia/domain/time';

describe('when the clock is set back by an hour', () => {
  async function recordMinute(app: RecordingApp): Promise<number> {
    const { points } = app.createRoute().wait(60);
    await app.play(points, 10);
    return points.length;
  }

  async function createAppAfterClockChange() {
    const app = await RecordingApp.createRecording();
    const pointCount = await recordMinute(app);
    app.platform.clock.advance(-HOUR_MS);
    return { app, pointCount };
  }

  it('stores the points that follow', async () => {
    const { app, pointCount } = await createAppAfterClockChange();

    const laterPointCount = await recordMinute(app);

    expect(await app.stopAndGetPoints()).toHaveLength(pointCount + laterPointCount);
  });

  it('counts the time that was recorded', async () => {
    const { app } = await createAppAfterClockChange();
    await recordMinute(app);
    app.platform.clock.advance(60_000);

    await app.recorder.stop();

    expect(app.state.summary?.analysis.stats.durationS).toBeCloseTo(180, -1);
  });

  it('stores the points that follow a relaunch', async () => {
    const { app, pointCount } = await createAppAfterClockChange();
    const secondPointCount = await recordMinute(app);
    const relaunchedApp = await app.relaunch({ isTaskAlive: true });

    const thirdPointCount = await recordMinute(relaunchedApp);

    expect(await relaunchedApp.stopAndGetPoints()).toHaveLength(
      pointCount + secondPointCount + thirdPointCount,
    );
  });
});

it('stores the points that follow one point from the near future', async () => {
  const app = await RecordingApp.createRecording();
  const { points } = app.createRoute().wait(60);
  await app.platform.location.emitPoints([{ ...points[0]!, t: points[0]!.t + HOUR_MS }]);

  await app.play(points, 10);

  expect((await app.stopAndGetPoints())?.length).toBeGreaterThanOrEqual(points.length);
});
