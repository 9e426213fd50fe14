import { createInterface } from 'node:readline';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  parseInput,
  STAFF_ROLES,
} from '@seedleaf/domain';
import { z } from 'zod';
import { createStaffAccount } from '../modules/auth/service.js';
import { runCommand } from './runCommand.js';

const optionsSchema = z.object({
  email: emailSchema,
  role: z.enum(STAFF_ROLES, `Use ${STAFF_ROLES.join(' or ')}.`),
  name: displayNameSchema,
});

/** Reads one line of standard input. With no output stream, a terminal does not echo it. */
async function readPassword() {
  const { stdin } = process;
  if (stdin.isTTY) console.error('Type the password, then press Enter.');
  const reader = createInterface({ input: stdin, terminal: stdin.isTTY });
  const { value = '' } = await reader[Symbol.asyncIterator]().next();
  reader.close();
  return value;
}

await runCommand(optionsSchema, async (context, { email, role, name }) => {
  const password = parseInput(newPasswordSchema, await readPassword());
  await createStaffAccount(context, { email, password, role, displayName: name });
  return `Created the ${role} account ${email}.`;
});
