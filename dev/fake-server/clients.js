import { createApiClient, expectSuccess } from '../../backend/testing/apiClient.js';
import { insertUser, startSession } from './routes/auth.js';

const MEMBER_PROFILE = {
  disclaimerAccepted: true,
  displayName: 'Test Member',
  sexAtBirth: 'female',
  birthDate: '1994-05-20',
};

/** Test clients. They call the router directly, so the server's switches do not affect them. */
export function createClientFactory(context, handleRequest) {
  let accountCount = 0;

  function createAccount({ role, email, password = 'fake-server-password', displayName }) {
    accountCount += 1;
    const credentials = { email: email ?? `${role}${accountCount}@example.com`, password };
    return context.runTransaction(() => {
      const user = insertUser(context, { ...credentials, role, displayName });
      const { token } = startSession(context, user);
      return createApiClient(handleRequest, { ...credentials, token, user: { ...user } });
    });
  }

  return {
    anonymous: createApiClient(handleRequest),
    createClient: (token) => createApiClient(handleRequest, { token }),
    createStaff: (role, fields) => createAccount({ role, displayName: `Test ${role}`, ...fields }),

    async createMember({ email, password, ...profile } = {}) {
      const member = await createAccount({ role: 'member', email, password });
      member.user = await expectSuccess(member.put('/me', { ...MEMBER_PROFILE, ...profile }));
      return member;
    },
  };
}
