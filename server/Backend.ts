import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { Logger } from 'pino';
import type { Auth } from './accounts/createAuth';
import type { Mailer } from './accounts/mail';
import type { AudioStore } from './audio/AudioStore';
import type { Database } from './database/tables';
import type { Settings } from './settings';
import type { ReadPack } from './site/packFiles';

/** What every route works with. Nothing in it holds state, so any replica can answer any request. */
export interface Backend {
  settings: Settings;
  /** Where people reach the server. Links are made with the first. */
  origins: string[];
  db: Database;
  store: AudioStore;
  auth: Auth;
  mailer: Mailer | null;
  readPack: ReadPack;
  packDir: string;
  log: Logger;
  now(): Date;
}

export type NodeEnv = { Bindings: HttpBindings };
export type RequestContext = Pick<Context<NodeEnv>, 'req' | 'env' | 'header' | 'body' | 'html' | 'redirect'>;
