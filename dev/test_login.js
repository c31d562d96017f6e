export const TEST_LOGIN = {
  loginName: 'demo',
  appPassword: 'demo-app-password',
  userId: 'demo',
  displayName: 'Demo',
};

/** An account whose login name differs from its user id. */
export const EMAIL_LOGIN = {
  loginName: 'tester+notes@example.org',
  appPassword: 'email-app-password',
  userId: 'test user',
  displayName: 'Test User',
};

/** An account whose login name is outside Latin-1. */
export const UNICODE_LOGIN = {
  loginName: 'użytkownik',
  appPassword: 'unicode-app-password',
  userId: 'uzytkownik',
  displayName: 'Użytkownik',
};
