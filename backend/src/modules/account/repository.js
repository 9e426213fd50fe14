import { queryRows } from '../../infrastructure/database.js';
import { queryUser, USER_COLUMNS } from '../../infrastructure/userRows.js';

export function findUser(database, userId) {
  return queryUser(
    database,
    `select ${USER_COLUMNS} from users where id = $1 and closed_at is null`,
    [userId],
  );
}

export function updateUser(database, user) {
  return queryUser(
    database,
    `update users set
       display_name = $2, sex_at_birth = $3, birth_date = $4, time_zone = $5,
       typical_cycle_length = $6, reminder_time = $7, unit_system = $8,
       disclaimer_accepted_at = $9, health_profile = $10
     where id = $1 returning ${USER_COLUMNS}`,
    [
      user.id,
      user.displayName,
      user.sexAtBirth,
      user.birthDate,
      user.timeZone,
      user.typicalCycleLength,
      user.reminderTime,
      user.unitSystem,
      user.disclaimerAcceptedAt,
      JSON.stringify(user.healthProfile),
    ],
  );
}

export function markUserClosed(database, userId, now) {
  return queryRows(
    database,
    `update users set
       closed_at = $2, email = null, password_hash = null, display_name = null, health_profile = '{}'
     where id = $1`,
    [userId, now],
  );
}

export function listClosedUsers(database) {
  return queryRows(database, 'select id from users where closed_at is not null order by closed_at');
}

/** Every table of member data cascades from this row. */
export function deleteClosedUser(database, userId) {
  return queryRows(database, 'delete from users where id = $1 and closed_at is not null', [userId]);
}

/** Skips a member for whom the same staff user's same `action` was recorded after `repeatsAfter`. */
export function insertStaffAccesses(database, { staffUser, action, memberIds, now, repeatsAfter }) {
  return queryRows(
    database,
    `insert into staff_accesses (user_id, staff_id, staff_role, action, created_at)
     select id, $2, $3, $4, $5 from users
     where id = any($1) and not exists (
       select from staff_accesses
       where user_id = users.id and staff_id = $2 and action = $4 and created_at > $6
     )
     for key share`,
    [memberIds, staffUser.id, staffUser.role, action, now, repeatsAfter],
  );
}

export function listStaffAccesses(database, userId) {
  return queryRows(
    database,
    `select id, staff_role, action, created_at from staff_accesses
     where user_id = $1 order by created_at desc`,
    [userId],
  );
}
