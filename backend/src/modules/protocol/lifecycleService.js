import { randomUUID } from 'node:crypto';
import { createNotFoundError, hasProtocolInputChanged, reconcileProtocols } from '@seedleaf/domain';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { listResults } from '../markers/service.js';
import * as repository from './protocolRepository.js';

async function loadProtocolState({ database, clock }, user) {
  return {
    user,
    ...(await repository.findCurrentProtocols(database, user.id)),
    lastApprovedVersion: await repository.getLastApprovedVersion(database, user.id),
    now: clock.now(),
  };
}

export function saveProtocols({ database }, protocols) {
  return repository.saveProtocols(database, protocols);
}

/** Calls `callback(context, state)` in a transaction of the member who owns `protocolId`. */
export async function runProtocolTransaction(outerContext, protocolId, callback) {
  const owner = await repository.findProtocolOwner(outerContext.database, protocolId);
  if (!owner) throw createNotFoundError('draft');
  return runMemberTransaction(outerContext, owner.userId, async (context, user) =>
    callback(context, await loadProtocolState(context, user)),
  );
}

async function updateProtocols(context, { user, reportId }) {
  const state = await loadProtocolState(context, user);
  const results = await listResults(context, user.id);
  const protocols = reconcileProtocols(state, { results, reportId, draftId: randomUUID() });
  await saveProtocols(context, protocols);
}

export const eventHandlers = {
  resultsChanged: updateProtocols,
  async profileChanged(context, { user, previousUser }) {
    if (hasProtocolInputChanged(user, previousUser)) await updateProtocols(context, { user });
  },
  accountClosed: ({ database }, { userId }) => repository.deleteOpenDraft(database, userId),
};
