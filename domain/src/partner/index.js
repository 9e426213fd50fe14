export { assertCanJoin, assertUnlinked, buildLinkRecord, generateInvite } from './invites.js';
export * from './sharedData.js';
export * from './summary.js';
