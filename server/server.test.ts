import { describe } from 'vitest';
import { startTestServer } from './testing/startTestServer';
import { serverSuite } from './testing/suite/serverSuite';

describe('one server on SQLite and a folder', () => serverSuite((env) => startTestServer({ env })));
