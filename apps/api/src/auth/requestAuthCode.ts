import { randomUUID } from 'node:crypto';
import {
  AUTH_CODE_LIFETIME_MINUTES,
  type AuthRequest,
  type SignUpRequest,
} from '@traccia/domain/accounts';
import { addMinutes } from 'date-fns';
import { findUserByEmail, findUserByUsername } from '../accounts/repository';
import { createUsernameTakenError } from '../accounts/service';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { Mail } from '../mail/Mailer';
import { createAuthCodeMail, createUsernameReminderMail } from './mails';
import { consumeRateLimits, refundRateLimits, type RateLimit } from './rateLimits';
import { insertAuthCode, type AuthCodeRow } from './repository';
import { generateAuthCode, hashAuthCode } from './secrets';

const MAX_PER_USERNAME_AND_ADDRESS = 5;
const MAX_PER_USERNAME = 20;
const MAX_SIGN_UPS_PER_EMAIL = 10;
/** High, because a resort's Wi-Fi or a mobile carrier puts many skiers behind one address. */
const MAX_PER_ADDRESS = 300;

function getRateLimits({ username, email }: AuthRequest, clientAddress: string): RateLimit[] {
  const usernameKey = `username:${username.toLowerCase()}`;
  const addressKey = `address:${clientAddress}`;
  return [
    { key: `${usernameKey} ${addressKey}`, maxPerHour: MAX_PER_USERNAME_AND_ADDRESS },
    { key: usernameKey, maxPerHour: MAX_PER_USERNAME },
    { key: addressKey, maxPerHour: MAX_PER_ADDRESS },
    ...(email ? [{ key: `email:${email}`, maxPerHour: MAX_SIGN_UPS_PER_EMAIL }] : []),
  ];
}

/** The mail to send, and the account or sign-up that the code is for. */
interface CodeDelivery {
  mail: Mail;
  subject: Pick<AuthCodeRow, 'userId' | 'signUp'>;
}

async function prepareSignIn(db: Database, username: string, code: string): Promise<CodeDelivery> {
  const user = await findUserByUsername(db, username);
  if (!user) throw new ApiError(404, 'unknown_username', `No account has username "${username}"`);

  return {
    mail: createAuthCodeMail(user.email, user.language, code),
    subject: { userId: user.id, signUp: null },
  };
}

/**
 * An address in use gets a reminder in place of the code. The code is stored all the same, so that
 * the responses to later attempts do not reveal which addresses have an account.
 */
async function prepareSignUp(
  db: Database,
  signUp: SignUpRequest,
  code: string,
): Promise<CodeDelivery> {
  const { username, email, language = 'en' } = signUp;
  if (await findUserByUsername(db, username)) throw createUsernameTakenError(username);

  const owner = await findUserByEmail(db, email);
  return {
    mail: owner ? createUsernameReminderMail(owner) : createAuthCodeMail(email, language, code),
    subject: { userId: null, signUp },
  };
}

/** Mails a new code. Earlier codes stay valid, so a stranger's request locks nobody out. */
export async function requestAuthCode(
  { db, clock, mailer }: AppDependencies,
  request: AuthRequest,
  clientAddress: string,
): Promise<void> {
  const limits = getRateLimits(request, clientAddress);
  await consumeRateLimits(db, limits, new Date(clock.getTime()));

  const { username, email, countryCode } = request;
  const code = generateAuthCode();
  const { mail, subject } =
    email && countryCode
      ? await prepareSignUp(db, { ...request, email, countryCode }, code)
      : await prepareSignIn(db, username, code);

  try {
    await mailer.send(mail);
  } catch (cause) {
    await refundRateLimits(db, limits);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the mail', {
      cause,
    });
  }

  // Only after the mail: a failed request counts against no limit, so it must add no code to guess.
  const id = randomUUID();
  await insertAuthCode(db, {
    id,
    username,
    userId: subject.userId,
    signUp: subject.signUp && JSON.stringify(subject.signUp),
    codeHash: hashAuthCode(id, code),
    clientAddress,
    expiresAt: addMinutes(clock.getTime(), AUTH_CODE_LIFETIME_MINUTES),
  });
}
