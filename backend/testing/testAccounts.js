import { randomUUID } from 'node:crypto';
import { createStaffAccount } from '../src/modules/auth/service.js';
import { createApiClient, expectSuccess } from './apiClient.js';

const createCredentials = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

/** Functions that create signed-in API clients. */
export function createAccountFactory(context, sendRequest) {
  const anonymous = createApiClient(sendRequest);

  async function openSession(url, credentials) {
    const session = await expectSuccess(anonymous.post(url, credentials));
    // Callers move the clock by months, which would expire the token.
    await context.database.query(
      `update sessions set expires_at = '2200-01-01' where user_id = $1`,
      [session.user.id],
    );
    return createApiClient(sendRequest, { ...credentials, ...session });
  }

  return {
    anonymous,

    createClient: (token) => createApiClient(sendRequest, { token }),

    /** An onboarded member. `fields` holds any of `email`, `password` and the fields of PUT /me. */
    async createMember(fields = {}) {
      const { email, password, ...profile } = { ...createCredentials(), ...fields };
      const client = await openSession('/auth/signup', { email, password });
      const defaults = {
        displayName: 'Test Member',
        sexAtBirth: 'female',
        birthDate: '1994-05-20',
      };
      client.user = await expectSuccess(
        client.put('/me', { disclaimerAccepted: true, ...defaults, ...profile }),
      );
      return client;
    },

    async createStaff(role, fields = {}) {
      const account = { ...createCredentials(), displayName: `Test ${role}`, role, ...fields };
      await createStaffAccount(context, account);
      return openSession('/auth/signin', { email: account.email, password: account.password });
    },
  };
}
