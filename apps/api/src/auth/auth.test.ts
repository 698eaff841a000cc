import { extractAuthCode, startMailCatcher } from '@traccia/dev/api/mailCatcher';
import { createTestClient, createTestUser, setUpTestApi } from '@traccia/dev/testing/api';
import { MINUTE_MS } from '@traccia/domain/time';
import { buildApp } from '../app';
import { createSmtpMailer } from '../mail/createSmtpMailer';

const api = setUpTestApi();

const OWN_ADDRESS = '192.0.2.1';
const STRANGER_ADDRESS = '192.0.2.99';
const SIGN_UP = { username: 'Giulia', email: 'giulia@example.com', countryCode: 'IT' };

function requestCode(body: object, remoteAddress = OWN_ADDRESS) {
  return api.inject({ method: 'POST', url: '/auth/request', body, remoteAddress });
}

function verifyCode(code: string, remoteAddress = OWN_ADDRESS, username = 'giulia') {
  return api.inject({
    method: 'POST',
    url: '/auth/verify',
    body: { username, code },
    remoteAddress,
  });
}

async function receiveCode(body: object = { username: 'giulia' }) {
  await requestCode(body);
  return extractAuthCode(api.mailer.mails.at(-1)!)!;
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function repeat(count: number, action: (index: number) => Promise<unknown>) {
  for (let index = 0; index < count; index++) await action(index);
}

describe('creating an account', () => {
  it('returns the new user and a working token for the mailed code', async () => {
    const { token, user } = (await verifyCode(await receiveCode(SIGN_UP))).json();

    expect(user).toMatchObject({ ...SIGN_UP, shareLocation: false, trophyJoined: false });
    expect((await createTestClient(api.app, token).get('/me')).json()).toEqual(user);
  });

  it('creates no account before the code is verified', async () => {
    await requestCode(SIGN_UP);

    expect(await api.db.selectFrom('users').select('id').execute()).toEqual([]);
  });

  it('writes the mail in the requested language', async () => {
    await requestCode({ ...SIGN_UP, language: 'it' });

    expect(api.mailer.mails[0]?.subject).toContain('il tuo codice');
  });

  it('refuses a username that differs from an existing one only in case', async () => {
    await createTestUser(api, { username: 'GIULIA', email: 'other@example.com' });

    const response = await requestCode(SIGN_UP);

    expect([response.statusCode, response.json().code]).toEqual([409, 'username_taken']);
  });

  it('responds normally to an email in use and mails its owner the username', async () => {
    await createTestUser(api, { username: 'owner', email: SIGN_UP.email });

    const response = await requestCode({ ...SIGN_UP, email: 'Giulia@Example.com' });

    expect(response.statusCode).toBe(204);
    expect(api.mailer.mails).toMatchObject([
      { to: SIGN_UP.email, text: expect.stringContaining('username: owner') },
    ]);
    expect(extractAuthCode(api.mailer.mails[0]!)).toBeNull();
  });

  it('does not sign in to an account that took the username after the request', async () => {
    const code = await receiveCode(SIGN_UP);
    await createTestUser(api, { username: 'giulia', email: 'other@example.com' });

    expect((await verifyCode(code)).json().code).toBe('username_taken');
  });

  it('refuses a second account for an email that was registered after the request', async () => {
    const code = await receiveCode(SIGN_UP);
    await createTestUser(api, { username: 'other', email: SIGN_UP.email });

    expect((await verifyCode(code)).json().code).toBe('email_taken');
  });

  it.each([
    ['username', { username: 'ab' }],
    ['username', { username: 'a'.repeat(21) }],
    ['username', { username: '<script>' }],
    ['email', { email: 'giulia' }],
    ['countryCode', { countryCode: 'ZZ' }],
    ['countryCode', { countryCode: undefined }],
  ])('names %s in the error for %j', async (field, overrides) => {
    const response = await requestCode({ ...SIGN_UP, ...overrides });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });
});

describe('signing in', () => {
  beforeEach(() => createTestUser(api, { username: 'giulia' }));

  it('ignores the case of the username', async () => {
    const code = await receiveCode({ username: 'GIULIA' });

    expect((await verifyCode(code, OWN_ADDRESS, 'Giulia')).json().user.username).toBe('giulia');
  });

  it('reports an unknown username', async () => {
    const response = await requestCode({ username: 'nobody' });

    expect([response.statusCode, response.json().code]).toEqual([404, 'unknown_username']);
  });

  it('refuses a wrong code', async () => {
    const response = await verifyCode(getWrongCode(await receiveCode()));

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_code']);
  });

  it("refuses another user's code", async () => {
    await createTestUser(api, { username: 'marco' });
    const code = await receiveCode({ username: 'marco' });

    expect((await verifyCode(code)).json().code).toBe('invalid_code');
  });

  it('accepts a code once, also when it arrives twice at the same time', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });

  it('accepts a code until just before 10 minutes', async () => {
    const code = await receiveCode();
    api.clock.advanceBy(10 * MINUTE_MS - 1);

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    api.clock.advanceBy(10 * MINUTE_MS);

    expect((await verifyCode(code)).json().code).toBe('code_expired');
  });

  it('accepts the right code on the fifth attempt', async () => {
    const code = await receiveCode();
    await repeat(4, () => verifyCode(getWrongCode(code)));

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses the right code on the sixth attempt', async () => {
    const code = await receiveCode();
    await repeat(5, () => verifyCode(getWrongCode(code)));

    expect((await verifyCode(code)).json().code).toBe('too_many_attempts');
  });

  it('accepts a code from a phone that changed networks', async () => {
    const code = await receiveCode();

    expect((await verifyCode(code, '192.0.2.2')).statusCode).toBe(200);
  });

  it("keeps a code valid after a stranger's request", async () => {
    const code = await receiveCode();
    await requestCode({ username: 'giulia' }, STRANGER_ADDRESS);

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it("keeps a code valid after a stranger's wrong attempts", async () => {
    const code = await receiveCode();
    await repeat(10, () => verifyCode(getWrongCode(code), STRANGER_ADDRESS));

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses a code that the mail server did not accept', async () => {
    const send = jest.spyOn(api.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
    await requestCode({ username: 'giulia' });
    const [unsentMail] = send.mock.calls[0]!;

    expect((await verifyCode(extractAuthCode(unsentMail)!)).json().code).toBe('invalid_code');
  });

  it('stores neither the code nor the token in plain text', async () => {
    const { token } = (await verifyCode(await receiveCode())).json();
    const code = await receiveCode();

    const codes = await api.db.selectFrom('authCodes').selectAll().execute();
    const tokens = await api.db.selectFrom('authTokens').selectAll().execute();
    const values = [...codes, ...tokens].flatMap((row) => Object.values(row));
    expect(values).not.toContain(code);
    expect(values).not.toContain(token);
  });
});

describe('rate limits', () => {
  const body = { username: 'giulia' };

  beforeEach(() => createTestUser(api, body));

  it('refuses the sixth request in an hour for one username from one address', async () => {
    await repeat(5, () => requestCode(body));

    const response = await requestCode(body);

    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
  });

  it('accepts requests again after an hour', async () => {
    await repeat(5, () => requestCode(body));
    api.clock.advanceBy(60 * MINUTE_MS);

    expect((await requestCode(body)).statusCode).toBe(204);
  });

  it("accepts the user's request however many a stranger has sent", async () => {
    await repeat(25, () => requestCode(body, STRANGER_ADDRESS));

    expect((await requestCode(body)).statusCode).toBe(204);
  });

  it('refuses the 21st request in an hour for one username from any address', async () => {
    await repeat(20, (index) => requestCode(body, `198.51.100.${index}`));

    expect((await requestCode(body)).statusCode).toBe(429);
  });

  it('refuses the 11th sign-up in an hour for one email', async () => {
    await repeat(10, (index) => requestCode({ ...SIGN_UP, username: `skier${index}` }));

    expect((await requestCode({ ...SIGN_UP, username: 'skier10' })).statusCode).toBe(429);
  });

  it('holds across instances', async () => {
    const secondInstance = createTestClient(await buildApp(api));
    await repeat(5, () => api.post('/auth/request', body));

    expect((await secondInstance.post('/auth/request', body)).statusCode).toBe(429);
  });

  it('does not count requests whose mail failed', async () => {
    const send = jest.spyOn(api.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
    await repeat(5, () => requestCode(body));
    send.mockRestore();

    expect((await requestCode(body)).statusCode).toBe(204);
  });
});

describe('SMTP', () => {
  async function requestCodeThrough(smtpUrl: string) {
    const app = await buildApp({ ...api, mailer: createSmtpMailer(smtpUrl, 'api@example.com') });
    return createTestClient(app).post('/auth/request', SIGN_UP);
  }

  it('delivers the code to the mail server', async () => {
    const mailCatcher = await startMailCatcher();

    await requestCodeThrough(mailCatcher.smtpUrl);
    await mailCatcher.close();

    expect(mailCatcher.inbox).toMatchObject([
      { to: SIGN_UP.email, code: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  it('responds with 503 when the mail server is down', async () => {
    const mailCatcher = await startMailCatcher();
    await mailCatcher.close();

    const response = await requestCodeThrough(mailCatcher.smtpUrl);

    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const user = await createTestUser(api);

    await user.post('/auth/sign-out');

    expect((await user.get('/me')).statusCode).toBe(401);
  });

  it("keeps the token of the user's other phone", async () => {
    const user = await createTestUser(api, { username: 'giulia' });
    const { token } = (await verifyCode(await receiveCode())).json();

    await user.post('/auth/sign-out');

    expect((await createTestClient(api.app, token).get('/me')).statusCode).toBe(200);
  });
});
