export const TEST_PASSWORD = 'two first leaves';

/** Fictional accounts. They exist only in the dev database and in throwaway test databases. */
export const TEST_LOGINS = {
  woman: { email: 'maya@example.com', displayName: 'Maya' },
  man: { email: 'theo@example.com', displayName: 'Theo' },
  reviewer: { email: 'reviewer@example.com', displayName: 'Demo Reviewer' },
  specialist: { email: 'specialist@example.com', displayName: 'Demo Specialist' },
};
