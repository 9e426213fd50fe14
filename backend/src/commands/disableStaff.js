import { emailSchema } from '@seedleaf/domain';
import { z } from 'zod';
import { disableStaffAccount } from '../modules/auth/service.js';
import { runCommand } from './runCommand.js';

await runCommand(z.object({ email: emailSchema }), async (context, { email }) => {
  await disableStaffAccount(context, email);
  return `Disabled ${email} and revoked its tokens.`;
});
