// A password hash takes a tenth of a second on purpose, and tests make thousands. Importing this makes them cheap
// for the whole process, so a hash made elsewhere no longer matches. The upgrade tests run them at their real cost.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

const { scrypt } = crypto;
crypto.scrypt = (password, salt, length, cost, done) =>
  scrypt(password, salt, length, { ...cost, N: 64 }, done);
syncBuiltinESMExports();
