import { queryRow, queryRows } from '../../infrastructure/database.js';

/** The member's approved protocol and open draft, each with its tasks or null. */
export async function findCurrentProtocols(database, userId) {
  const protocols = await queryRows(
    database,
    `select id, user_id, version, based_on_report_id, status, basis, next_steps, removed_task_keys,
       acknowledged_warning_keys, revision, editor_id, reviewer_id, review_note, urgency_rank,
       created_at, queued_at, approved_at
     from protocols where user_id = $1 and status <> 'superseded'`,
    [userId],
  );
  const findProtocol = async (statuses) => {
    const protocol = protocols.find(({ status }) => statuses.includes(status));
    return protocol ? { ...protocol, tasks: await listTasks(database, protocol.id) } : null;
  };
  return {
    approved: await findProtocol(['approved']),
    draft: await findProtocol(['draft', 'in_review']),
  };
}

function listTasks(database, protocolId) {
  return queryRows(
    database,
    `select key, pillar, title, why, frequency, linked_marker_codes, evidence, source, origin,
       rule_why, starts_on, ends_on, suspension_reason
     from tasks where protocol_id = $1 order by position`,
    [protocolId],
  );
}

export async function getLastApprovedVersion(database, userId) {
  const { version } = await queryRow(
    database,
    `select coalesce(max(version), 0) as version
     from protocols where user_id = $1 and approved_at is not null`,
    [userId],
  );
  return version;
}

export function findProtocolOwner(database, protocolId) {
  return queryRow(database, 'select user_id from protocols where id = $1', [protocolId]);
}

/** A task that stays keeps its id, which the member's checks reference. */
function replaceTasks(database, { id, userId, tasks }) {
  return queryRows(
    database,
    `with given as (
       select * from jsonb_to_recordset($3) as (
         key text, position integer, pillar text, title text, why text, frequency text,
         "linkedMarkerCodes" text[], evidence text, source text, origin text, "ruleWhy" text,
         "startsOn" date, "endsOn" date, "suspensionReason" text)
     ), removed as (
       delete from tasks where protocol_id = $1 and key not in (select key from given)
     )
     insert into tasks (protocol_id, user_id, key, position, pillar, title, why, frequency,
       linked_marker_codes, evidence, source, origin, rule_why, starts_on, ends_on,
       suspension_reason)
     select $1, $2, given.* from given
     on conflict (protocol_id, key) do update set
       position = excluded.position, pillar = excluded.pillar, title = excluded.title,
       why = excluded.why, frequency = excluded.frequency,
       linked_marker_codes = excluded.linked_marker_codes, evidence = excluded.evidence,
       source = excluded.source, origin = excluded.origin, rule_why = excluded.rule_why,
       starts_on = excluded.starts_on, ends_on = excluded.ends_on,
       suspension_reason = excluded.suspension_reason`,
    [id, userId, JSON.stringify(tasks.map((task, position) => ({ ...task, position })))],
  );
}

function upsertProtocol(database, protocol) {
  return queryRows(
    database,
    `insert into protocols (id, user_id, version, based_on_report_id, status, basis, next_steps,
       removed_task_keys, acknowledged_warning_keys, revision, editor_id, reviewer_id, review_note,
       urgency_rank, created_at, queued_at, approved_at)
     select * from jsonb_to_record($1) as (
       id uuid, "userId" uuid, version integer, "basedOnReportId" uuid, status text, basis jsonb,
       "nextSteps" jsonb, "removedTaskKeys" text[], "acknowledgedWarningKeys" text[],
       revision integer, "editorId" uuid, "reviewerId" uuid, "reviewNote" text,
       "urgencyRank" smallint, "createdAt" timestamptz, "queuedAt" timestamptz,
       "approvedAt" timestamptz)
     on conflict (id) do update set
       status = excluded.status, basis = excluded.basis, next_steps = excluded.next_steps,
       removed_task_keys = excluded.removed_task_keys,
       acknowledged_warning_keys = excluded.acknowledged_warning_keys,
       revision = excluded.revision, editor_id = excluded.editor_id,
       reviewer_id = excluded.reviewer_id, review_note = excluded.review_note,
       approved_at = excluded.approved_at`,
    [JSON.stringify(protocol)],
  );
}

export async function saveProtocols(database, protocols) {
  for (const { tasks, ...protocol } of protocols) {
    await upsertProtocol(database, protocol);
    await replaceTasks(database, { ...protocol, tasks });
  }
}

export function deleteOpenDraft(database, userId) {
  return queryRows(
    database,
    `delete from protocols where user_id = $1 and status in ('draft', 'in_review')`,
    [userId],
  );
}
