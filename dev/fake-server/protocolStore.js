export const isOpenDraft = ({ status }) => status === 'draft' || status === 'in_review';

/** The state that the domain's lifecycle functions take. A stored protocol holds its tasks. */
export function loadProtocolState(context, user) {
  const protocols = context.getTable('protocols').filter({ userId: user.id });
  return {
    user,
    approved: protocols.find(({ status }) => status === 'approved') ?? null,
    draft: protocols.find(isOpenDraft) ?? null,
    lastApprovedVersion: protocols.filter(({ approvedAt }) => approvedAt).length,
    now: context.clock.now(),
  };
}

export function saveProtocols(context, protocols) {
  const table = context.getTable('protocols');
  for (const protocol of protocols) {
    const storedTasks = table.find({ id: protocol.id })?.tasks ?? [];
    const tasks = protocol.tasks.map((task) => ({
      endsOn: null,
      suspensionReason: null,
      ...task,
      id: storedTasks.find(({ key }) => key === task.key)?.id ?? context.createId(),
    }));
    table.remove({ id: protocol.id });
    table.insert({ ...protocol, tasks });
  }
}

/** The versions that the member has been given, past ones included. */
export function listApprovedVersions(context, userId) {
  return context.getTable('protocols').filter((row) => row.userId === userId && row.approvedAt);
}
