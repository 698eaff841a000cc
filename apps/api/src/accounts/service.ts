import type { User, UserUpdate } from '@traccia/domain/accounts';
import { deleteSignUpCodes } from '../auth/repository';
import { isUniqueViolation } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { deleteUser, lockUser, updateUser } from './repository';

export function createUsernameTakenError(username: string): ApiError {
  return new ApiError(409, 'username_taken', `username "${username}" is taken`);
}

export async function updateProfile(
  { db }: AppDependencies,
  userId: string,
  changes: UserUpdate,
): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const current = await lockUser(transaction, userId);
    const { username = current.username } = changes;
    try {
      const user = await updateUser(transaction, userId, { ...changes, username });
      return user;
    } catch (error) {
      if (isUniqueViolation(error, 'users_username_key')) throw createUsernameTakenError(username);
      throw error;
    }
  });
}

export async function deleteAccount({ db }: AppDependencies, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await deleteSignUpCodes(transaction, user.email);
    await deleteUser(transaction, userId);
  });
}
