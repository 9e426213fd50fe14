import { healthProfileSchema } from '@seedleaf/domain';
import { queryRows } from './database.js';

const EMPTY_HEALTH_PROFILE = healthProfileSchema.parse({});

/** The select list of the user that services receive and `GET /me` answers. */
export const USER_COLUMNS = `
  users.id, users.email, users.email_verified_at is not null as is_email_verified, users.role,
  users.display_name, users.sex_at_birth, users.birth_date, users.time_zone,
  users.typical_cycle_length, users.reminder_time, users.unit_system,
  users.disclaimer_accepted_at, users.created_at, users.health_profile`;

/** Runs `sql`, which selects USER_COLUMNS, and fills in each health profile's defaults. */
export async function queryUsers(database, sql, values) {
  const users = await queryRows(database, sql, values);
  for (const user of users) user.healthProfile = { ...EMPTY_HEALTH_PROFILE, ...user.healthProfile };
  return users;
}

export async function queryUser(database, sql, values) {
  return (await queryUsers(database, sql, values))[0] ?? null;
}
