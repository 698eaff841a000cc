import { findResortAtPosition, type PositionUpdate } from '@traccia/domain/social';
import { lockUser } from '../accounts/repository';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { findTrailMapsNear } from '../resorts/trailMapRepository';
import { upsertPosition } from './positionRepository';

export async function updatePosition(
  { db, clock }: AppDependencies,
  userId: string,
  { lat, lon, recordedAt }: PositionUpdate,
): Promise<void> {
  const resortId = findResortAtPosition(await findTrailMapsNear(db, [{ lat, lon }]), { lat, lon });
  // A phone whose clock is ahead must not extend the time for which a position is shown.
  const recordedT = Math.min(Date.parse(recordedAt), clock.getTime());

  await db.transaction().execute(async (transaction) => {
    // The lock orders this write against a concurrent request that turns sharing off.
    const { shareLocation } = await lockUser(transaction, userId);
    if (!shareLocation) {
      throw new ApiError(409, 'location_sharing_off', 'shareLocation is false');
    }
    if (resortId === null) {
      throw new ApiError(422, 'position_off_trail', 'The position is not near a lift or slope');
    }
    await upsertPosition(transaction, {
      userId,
      resortId,
      lat,
      lon,
      recordedAt: new Date(recordedT),
    });
  });
}
