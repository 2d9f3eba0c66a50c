import { expect, test } from 'vitest';
import { mastodonServerSchema } from './serverAddress';

test.for([
  'mastodon.example',
  ' Mastodon.Example\n',
  'https://mastodon.example',
  'HTTPS://mastodon.example/',
  'http://mastodon.example',
  'mastodon.example/home',
  'https://mastodon.example/@fan',
  'https://mastodon.example/@friend@other.example/1?x=1#top',
  '@fan@mastodon.example',
  'fan@mastodon.example',
  'acct:fan@mastodon.example',
  '@mastodon.example',
  '\u202a@fan@mastodon.example\u202c',
  'https://fan:secret@mastodon.example',
])('reads %j as the server’s secure address', (typed) => {
  expect(mastodonServerSchema.parse(typed)).toBe('https://mastodon.example');
});

test.for([
  ['mastodon.example:8443', 'https://mastodon.example:8443'],
  ['@fan@127.0.0.1:8001', 'http://127.0.0.1:8001'],
  ['localhost.example', 'https://localhost.example'],
])('reads %s as %s', ([typed, url]) => {
  expect(mastodonServerSchema.parse(typed)).toBe(url);
});

test.for(['', '@fan', 'mastodon', 'two words.example', 'javascript:alert(1)', 'file:///etc', 'a..b'])(
  'refuses %j and says what to type',
  (typed) => {
    expect(mastodonServerSchema.safeParse(typed).error?.issues[0].message).toContain(
      'such as mastodon.social',
    );
  },
);
