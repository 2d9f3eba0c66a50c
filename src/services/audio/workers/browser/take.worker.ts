// Encodes one take and writes it as it plays.
import { expose } from 'comlink';
import type {} from '../../../core/engine/bundle';
import { createTakeWriter } from './createTakeWriter';
import { browserDisk } from '../../../files/browser/browserDisk';
import { importEngine } from './threads';

importEngine();
expose(createTakeWriter(async (path) => (await browserDisk()).openToAppend(path)));
