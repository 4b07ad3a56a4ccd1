import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { hash, verify } from '@node-rs/argon2';

import { invalid } from '../../http/refusal.js';

// Argon2id is the library's default. These costs are OWASP's minimum: 19 MiB, two passes.
const COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = password => hash(password, COSTS);

/** With no stored hash it works just as long, so the time taken shows nobody's address. */
export const isPasswordRight = (storedHash, password) =>
  storedHash ? verify(storedHash, password) : hashPassword(password).then(() => false);

// A JSON array in lower case. It is searched as it lies, in a tenth of the memory of a parsed one.
const COMMON_FILE = createRequire(import.meta.url).resolve(
  '@zxcvbn-ts/language-common/src/passwords.json',
);
let commonPasswords;

// The list leaves out the likes of "00000000" and "87654321", which zxcvbn knows by their pattern.
const ONE_KEY = /^(.)\1{0,11}$/u;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap(run => [
  run,
  [...run].reverse().join(''),
]);

const isCommon = async text =>
  ONE_KEY.test(text) ||
  RUNS.some(run => run.includes(text)) ||
  (commonPasswords ??= await readFile(COMMON_FILE)).includes(JSON.stringify(text));

/** Refuses, at `field`, a new password that would be among a guesser's first. */
export const ensureUncommon = async (password, field) => {
  if (await isCommon(password.normalize('NFKC').trim().toLowerCase())) {
    throw invalid(field, 'That password is too common. Try a few unrelated words.');
  }
};
