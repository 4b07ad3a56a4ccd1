import { hash, verify } from '@node-rs/argon2';

// Argon2id is the library's default. These costs are OWASP's minimum: 19 MiB, two passes.
const COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = password => hash(password, COSTS);

/** With no stored hash it works just as long, so the time taken shows nobody's address. */
export const isPasswordRight = (storedHash, password) =>
  storedHash ? verify(storedHash, password) : hashPassword(password).then(() => false);
