/** The dev panel signs in as these without a code. */
export const TEST_ACCOUNTS = {
  new: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'new@example.com',
    displayName: 'Noor Hassan',
    description: 'no events',
  },
  free: {
    id: '00000000-0000-4000-8000-000000000002',
    email: 'dana@example.com',
    displayName: 'Dana Whitlock',
    description: 'free',
  },
  subscribed: {
    id: '00000000-0000-4000-8000-000000000003',
    email: 'marcus@example.com',
    displayName: 'Marcus Adeyemi',
    description: 'subscribed',
  },
  lapsed: {
    id: '00000000-0000-4000-8000-000000000004',
    email: 'ines@example.com',
    displayName: 'Inés Navarro',
    description: 'lapsed',
  },
};

export type TestAccount = (typeof TEST_ACCOUNTS)[keyof typeof TEST_ACCOUNTS];
