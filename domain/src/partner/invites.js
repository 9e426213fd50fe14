import { DomainError } from '../errors.js';
import { INVITE_CODE_LENGTH } from '../schemas/partner.js';

// Omits 0, O, 1, I and L, which are easily mistaken for each other.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_LIFETIME_MS = 48 * 60 * 60 * 1000;

/** `getRandomInteger(max)` must return a cryptographically secure integer in [0, max). */
export function generateInvite(getRandomInteger, now) {
  const getCharacter = () => INVITE_CODE_ALPHABET[getRandomInteger(INVITE_CODE_ALPHABET.length)];
  return {
    inviteCode: Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join(''),
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS),
  };
}

export function isInviteExpired({ expiresAt }, now) {
  return now >= expiresAt;
}

/** `currentLink` is the member's pending or active link, if any. */
export function assertUnlinked(currentLink) {
  if (currentLink?.status !== 'active') return;
  throw new DomainError(
    'already_linked',
    "You're already linked with a partner. Unlink first to link with someone else.",
    { status: 409 },
  );
}

/** `invite` is the pending link whose code the member `userId` entered, if there is one. */
export function assertCanJoin({ invite, currentLink, userId, now }) {
  const createError = (code, message, status) =>
    new DomainError(code, message, { status, field: 'inviteCode' });
  assertUnlinked(currentLink);
  if (!invite) {
    throw createError(
      'invalid_code',
      "That code isn't valid or has already been used. Check it with your partner.",
      404,
    );
  }
  if (invite.userAId === userId) {
    throw createError('own_code', "That's your own code. Ask your partner to enter it.", 400);
  }
  if (isInviteExpired(invite, now)) throw createError('code_expired', 'Code expired', 410);
}

/** A link as the export lists it, without the other member's id or the invite code. */
export function buildLinkRecord({ id, status, createdAt, expiresAt, linkedAt }) {
  return { id, status, createdAt, expiresAt, linkedAt };
}
