import { randomUUID } from 'node:crypto';
import {
  createTestUser,
  setUpTestApi,
  TEST_START_TIME,
  type TestUser,
} from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createTestUpload, uploadTestSession } from '@traccia/dev/testing/api/sessions';
import { createFriendship, getChallenges, sendChallenge } from '@traccia/dev/testing/api/social';
import { createTestSeason, fetchStanding } from '@traccia/dev/testing/api/trophy';
import fc from 'fast-check';

const TARGET_KMH = 62;
const SPEEDS_KMH = [55, 62, 65, 70];
/** One short run per day, so that each day earns the 5 day pins and no vertical pin. */
const RUN_OPTIONS = { runCount: 1, verticalM: 600, noiseScale: 0 };

const api = setUpTestApi();

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('upload', 'upload', 'delete'),
    index: fc.nat(SPEEDS_KMH.length - 1),
  }),
  { minLength: 4, maxLength: 9 },
);

async function createChallengedUser(): Promise<TestUser> {
  api.clock.setTime(TEST_START_TIME);
  const sender = await createTestUser(api);
  const recipient = await createTestUser(api, { trophyJoined: true });
  await createFriendship(sender, recipient);
  const session = await uploadTestSession(sender, { ...RUN_OPTIONS, maxSpeedKmh: TARGET_KMH });
  await sendChallenge(sender, recipient, session);
  api.clock.setTime('2027-01-20T17:00:00Z');
  return recipient;
}

it('leaves the outcome and pins that the remaining sessions give', async () => {
  await createSampleResort(api);
  const seasonId = await createTestSeason(api);
  const uploads = SPEEDS_KMH.map((maxSpeedKmh, index) =>
    createTestUpload({ ...RUN_OPTIONS, maxSpeedKmh, startedAt: `2027-01-${16 + index}T08:00:00Z` }),
  );

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const user = await createChallengedUser();
    const urls = SPEEDS_KMH.map(() => `/sessions/${randomUUID()}`);
    // A set iterates in insertion order, which is the upload order.
    const remainingSpeeds = new Set<number>();
    for (const { type, index } of operations) {
      if (type === 'delete') {
        await user.delete(urls[index]!);
        remainingSpeeds.delete(SPEEDS_KMH[index]!);
      } else if ((await user.put(urls[index]!, uploads[index])).statusCode === 200) {
        remainingSpeeds.add(SPEEDS_KMH[index]!);
      }
    }

    const winningSpeed = [...remainingSpeeds].find((speedKmh) => speedKmh > TARGET_KMH);
    const bestSpeed = remainingSpeeds.size > 0 ? Math.max(...remainingSpeeds) : null;
    expect(await getChallenges(user)).toMatchObject([
      { state: winningSpeed ? 'won' : 'open', responseValue: winningSpeed ?? bestSpeed },
    ]);
    const expectedPins = remainingSpeeds.size * 5 + (winningSpeed ? 10 : 0);
    expect((await fetchStanding(user, seasonId)).pins).toBe(expectedPins);
  });

  await fc.assert(property, { seed: 7, numRuns: 15 });
}, 120_000);
