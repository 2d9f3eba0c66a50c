import { html } from 'hono/html';

const utc = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });

/** The pages' script turns it into the reader's own time. */
export const timeOf = (iso: string) => html`<time datetime="${iso}">${utc.format(new Date(iso))} UTC</time>`;
