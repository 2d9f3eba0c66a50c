import { html } from 'hono/html';

/** As "3:07". The pages' script carries its source, so it may use nothing from outside itself. */
export const clockText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

const utc = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });

/** The pages' script turns it into the reader's own time. */
export const timeOf = (iso: string) => html`<time datetime="${iso}">${utc.format(new Date(iso))} UTC</time>`;

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
