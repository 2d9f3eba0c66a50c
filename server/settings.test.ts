import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';
import { publicSettings } from './testing/startTestServer';

const PUBLIC = publicSettings('smtps://user:hunter2@mail.example');

describe('settings', () => {
  it('needs none, and takes an empty or padded variable as it is meant', () => {
    expect(readSettings({}).PUBLIC_URL).toBeUndefined();
    expect(readSettings({ PUBLIC_URL: '', PORT: ' 80\r' })).toEqual({ ...readSettings({}), PORT: 80 });
    expect(readSettings({ ...PUBLIC, PUBLIC_URL: 'https://Remix.example/' }).PUBLIC_URL).toBe(
      'https://remix.example',
    );
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ ...PUBLIC, PUBLIC_URL: 'http://remix.example' }, 'PUBLIC_URL must be an HTTPS address'],
    [{ ...PUBLIC, PUBLIC_URL: 'http://localhost:8787' }, 'Put a proxy that serves HTTPS in front'],
    [{ ...PUBLIC, PUBLIC_URL: 'https://example.com/remix' }, 'with no path'],
    [{ ...PUBLIC, SMTP_URL: '' }, 'PUBLIC_URL needs SMTP_URL'],
    [{ ...PUBLIC, SMTP_URL: 'smtps://user:p@hunter2/x@mail.example' }, 'written as %2F'],
    [{ ...PUBLIC, TRUSTED_PROXY: '' }, 'PUBLIC_URL needs TRUSTED_PROXY'],
    [{ ...PUBLIC, TRUSTED_PROXY: 'nginx' }, 'TRUSTED_PROXY must list addresses'],
    [{ ...PUBLIC, CONTACT_EMAIL: 'nobody' }, 'CONTACT_EMAIL must be an email address'],
    [{ DATABASE_URL: 'postgres://db.example/remix' }, 'DATABASE_URL needs AUTH_SECRET'],
    [{ AUTH_SECRET: 'hunter2' }, 'AUTH_SECRET must have at least 32 characters'],
    [{ S3_BUCKET: 'audio' }, 'S3_BUCKET needs S3_ACCESS_KEY_ID'],
    [{ SOUNDCLOUD_CLIENT_SECRET: 'hunter2' }, 'needs SOUNDCLOUD_CLIENT_ID'],
    [{ SOUNDCLOUD_AUTH_URL: 'http://soundcloud.example' }, 'SOUNDCLOUD_AUTH_URL must begin with https://'],
    [{ APP_URL: 'javascript:alert(1)' }, 'APP_URL must begin with https://'],
  ])('refuses bad settings with the remedy, and shows no secret: %#', (environment, remedy) => {
    expect(() => readSettings(environment)).toThrow(remedy);
    expect(() => readSettings(environment)).not.toThrow('hunter2');
  });
});
