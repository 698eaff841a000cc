import { randomUUID } from 'node:crypto';
import {
  AUTH_CODE_LIFETIME_MINUTES,
  type AuthRequest,
  type SignUpRequest,
} from '@traccia/domain/accounts';
import { addMinutes } from 'date-fns';
import { findUserByEmail, findUserByUsername } from '../accounts/repository';
import { createUsernameTakenError } from '../accounts/service';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { Mail } from '../mail/Mailer';
import { createAuthCodeMail, createUsernameReminderMail } from './mails';
import { consumeRateLimits, refundRateLimits, type RateLimit } from './rateLimits';
import { insertAuthCode, type AuthCodeRow } from './repository';
import { generateAuthCode, hashSecret } from './secrets';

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

async function createAuthCode(
  { db, clock }: AppDependencies,
  subject: Pick<AuthCodeRow, 'username' | 'userId' | 'signUp' | 'clientAddress'>,
): Promise<string> {
  const id = randomUUID();
  const code = generateAuthCode();
  await insertAuthCode(db, {
    ...subject,
    id,
    signUp: subject.signUp && JSON.stringify(subject.signUp),
    codeHash: hashSecret(`${id}:${code}`),
    expiresAt: addMinutes(clock.getTime(), AUTH_CODE_LIFETIME_MINUTES),
  });
  return code;
}

async function prepareSignInMail(
  dependencies: AppDependencies,
  username: string,
  clientAddress: string,
): Promise<Mail> {
  const user = await findUserByUsername(dependencies.db, username);
  if (!user) throw new ApiError(404, 'unknown_username', `No account has username "${username}"`);

  const subject = { username, userId: user.id, signUp: null, clientAddress };
  return createAuthCodeMail(user.email, user.language, await createAuthCode(dependencies, subject));
}

async function prepareSignUpMail(
  dependencies: AppDependencies,
  signUp: SignUpRequest,
  clientAddress: string,
): Promise<Mail> {
  const { username, email, language = 'en' } = signUp;
  if (await findUserByUsername(dependencies.db, username)) throw createUsernameTakenError(username);

  // A code is stored for an address in use too, though never sent, so that the responses to
  // later attempts do not reveal which addresses have an account.
  const code = await createAuthCode(dependencies, {
    username,
    userId: null,
    signUp,
    clientAddress,
  });
  const owner = await findUserByEmail(dependencies.db, email);
  return owner ? createUsernameReminderMail(owner) : createAuthCodeMail(email, language, code);
}

/** Mails a new code. Earlier codes stay valid, so a stranger's request locks nobody out. */
export async function requestAuthCode(
  dependencies: AppDependencies,
  request: AuthRequest,
  clientAddress: string,
): Promise<void> {
  const { db, clock, mailer } = dependencies;
  const limits = getRateLimits(request, clientAddress);
  await consumeRateLimits(db, limits, new Date(clock.getTime()));

  const { username, email, countryCode } = request;
  const mail =
    email && countryCode
      ? await prepareSignUpMail(dependencies, { ...request, email, countryCode }, clientAddress)
      : await prepareSignInMail(dependencies, username, clientAddress);

  try {
    await mailer.send(mail);
  } catch (cause) {
    await refundRateLimits(db, limits);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the mail', {
      cause,
    });
  }
}
