import type { User, UserUpdate } from '@traccia/domain/accounts';
import { deleteUserAuthCodes } from '../auth/repository';
import { isUniqueViolation } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { deletePosition } from '../friends/positionRepository';
import { ApiError } from '../http/ApiError';
import { getUserPhotosKey } from '../photos/mediaKeys';
import { updateRankingCountry } from '../trophy/totals';
import { deleteUser, lockUser, updateUser } from './repository';

export function createUsernameTakenError(username: string): ApiError {
  return new ApiError(409, 'username_taken', `username "${username}" is taken`);
}

export async function updateProfile(
  { db, clock }: AppDependencies,
  userId: string,
  changes: UserUpdate,
): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const current = await lockUser(transaction, userId);
    const { username = current.username } = changes;
    if (changes.shareLocation === false) await deletePosition(transaction, userId);
    if (changes.countryCode) {
      const now = new Date(clock.getTime());
      await updateRankingCountry(transaction, userId, changes.countryCode, now);
    }
    try {
      return await updateUser(transaction, userId, { ...changes, username });
    } catch (error) {
      if (isUniqueViolation(error, 'users_username_key')) throw createUsernameTakenError(username);
      throw error;
    }
  });
}

export async function deleteAccount(
  { db, mediaStorage }: AppDependencies,
  user: User,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // Codes first and the user second, which is the lock order of `verifyAuthCode`.
    await deleteUserAuthCodes(transaction, user);
    await deleteUser(transaction, user.id);
    // Before the commit, so that a failure leaves an account to delete again and no orphaned file.
    await mediaStorage.delete(getUserPhotosKey(user.id));
  });
}
