import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { DomainError } from '@seedleaf/domain';
import { dictionary } from '@zxcvbn-ts/language-common';

// OWASP's Argon2id parameters. Argon2id is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

export const hashSecret = (secret) => hash(secret, ARGON2_OPTIONS);

const UNMATCHABLE_HASH = await hashSecret(randomUUID());

/** Takes as long without a `secretHash` as with one, so timing does not reveal an account. */
export const verifySecret = (secretHash, secret) => verify(secretHash ?? UNMATCHABLE_HASH, secret);

/** Hashes `password`, or refuses an easily guessed one with an error on `field`. */
export function hashNewPassword(password, { email, field }) {
  const lowerCasePassword = password.toLowerCase();
  const isGuessable =
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    lowerCasePassword === email ||
    /^seedleaf[\d\W]{0,5}$|^(.)\1+$/.test(lowerCasePassword);
  if (isGuessable) {
    const message = 'That password is easy to guess. Try a few unrelated words.';
    throw new DomainError('weak_password', message, { field });
  }
  return hashSecret(password);
}
