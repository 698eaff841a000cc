import type { AuthResult, AuthVerification, User } from '@traccia/domain/accounts';
import { insertUser, lockUser } from '../accounts/repository';
import { createUsernameTakenError } from '../accounts/service';
import { isUniqueViolation, type Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  countFailedAttempt,
  createAuthToken,
  deleteAuthCode,
  lockAuthCodes,
  type AuthCodeRow,
} from './repository';
import { hashAuthCode } from './secrets';

const MAX_ATTEMPTS = 5;
/**
 * How many of a code's attempts may come from an address other than the one that requested it.
 * A phone can change networks before the code arrives, but a stranger cannot use up the code.
 */
const MAX_FOREIGN_ATTEMPTS = 2;

function hasAttemptsLeft(authCode: AuthCodeRow, clientAddress: string): boolean {
  return (
    authCode.attemptCount < MAX_ATTEMPTS &&
    (authCode.clientAddress === clientAddress ||
      authCode.foreignAttemptCount < MAX_FOREIGN_ATTEMPTS)
  );
}

/** Returns the error instead of throwing it, so that the transaction commits a failed attempt. */
async function consumeAuthCode(
  transaction: Database,
  { username, code }: AuthVerification,
  clientAddress: string,
  now: Date,
): Promise<AuthCodeRow | ApiError> {
  const authCodes = await lockAuthCodes(transaction, username);
  const unexpired = authCodes.filter(({ expiresAt }) => expiresAt > now);
  const usable = unexpired.filter((authCode) => hasAttemptsLeft(authCode, clientAddress));
  if (unexpired.length > 0 && usable.length === 0) {
    return new ApiError(400, 'too_many_attempts', 'The code has no attempts left');
  }

  const isMatch = ({ id, codeHash }: AuthCodeRow): boolean => codeHash === hashAuthCode(id, code);
  const match = usable.find(isMatch);
  if (match) {
    await deleteAuthCode(transaction, match.id);
    return match;
  }

  const usableIds = usable.map(({ id }) => id);
  await countFailedAttempt(transaction, usableIds, clientAddress);
  return authCodes.some((authCode) => authCode.expiresAt <= now && isMatch(authCode))
    ? new ApiError(400, 'code_expired', 'The code has expired')
    : new ApiError(400, 'invalid_code', 'The code is wrong or has been used');
}

async function getOrCreateUser(
  transaction: Database,
  authCode: AuthCodeRow,
  now: Date,
): Promise<User> {
  const { id, userId, signUp } = authCode;
  if (userId) return lockUser(transaction, userId);
  if (!signUp) throw new Error(`Auth code ${id} has neither userId nor signUp`);

  try {
    return await insertUser(transaction, { ...signUp, createdAt: now });
  } catch (error) {
    if (isUniqueViolation(error, 'users_username_key')) {
      throw createUsernameTakenError(signUp.username);
    }
    if (isUniqueViolation(error, 'users_email_key')) {
      throw new ApiError(409, 'email_taken', 'An account with this email has since been created');
    }
    throw error;
  }
}

/** Exchanges a code for a token. The first code of a new account also creates the account. */
export async function verifyAuthCode(
  { db, clock }: AppDependencies,
  verification: AuthVerification,
  clientAddress: string,
): Promise<AuthResult> {
  const now = new Date(clock.getTime());
  const result = await db.transaction().execute(async (transaction) => {
    const authCode = await consumeAuthCode(transaction, verification, clientAddress, now);
    if (authCode instanceof ApiError) return authCode;

    const user = await getOrCreateUser(transaction, authCode, now);
    return { user, token: await createAuthToken(transaction, user.id, now) };
  });
  if (result instanceof ApiError) throw result;
  return result;
}
