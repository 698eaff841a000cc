import { loadConfig, loadDatabaseUrl } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/traccia',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Traccia <traccia@example.com>',
  MEDIA_DIRECTORY: 'media',
};

describe('loadConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    const config = loadConfig(REQUIRED_SETTINGS);

    expect([config.HOST, config.PORT, config.TRUSTED_PROXIES]).toEqual([
      '127.0.0.1',
      3000,
      undefined,
    ]);
  });

  it('names every missing setting', () => {
    expect(() => loadConfig({ MAIL_FROM: 'a@example.com', SMTP_URL: '' })).toThrow(
      'DATABASE_URL is not set; SMTP_URL is not set; MEDIA_DIRECTORY is not set',
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/traccia'],
    ['SMTP_URL', 'localhost'],
    ['PORT', 'http'],
    ['TRUSTED_PROXIES', 'true'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: `);
  });

  it('keeps the value of an invalid setting out of the error', () => {
    const environment = { ...REQUIRED_SETTINGS, SMTP_URL: 'imap://user:secret@localhost' };

    expect(() => loadConfig(environment)).toThrow(/^(?!.*secret)/);
  });

  it('splits a list at commas', () => {
    const config = loadConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });
});

describe('loadDatabaseUrl', () => {
  it('needs no other setting', () => {
    const { DATABASE_URL } = REQUIRED_SETTINGS;

    expect(loadDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
  });
});
