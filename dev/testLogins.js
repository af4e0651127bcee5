export const TEST_PASSWORD = 'woodnote-dev';
export const TEST_LOGINS = [
  { username: 'owner', role: 'owner' },
  { username: 'member', role: 'member' },
];

const names = TEST_LOGINS.map(({ username }) => `"${username}"`).join(' or ');
export const TEST_LOGIN_HINT = `Sign in as ${names} with the password "${TEST_PASSWORD}".`;
