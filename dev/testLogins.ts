import type { User } from '@shelfroute/core/records/user';

export type TestLogin = Pick<User, 'id' | 'email' | 'full_name' | 'role' | 'region'>;

export const DEMO_ORG_ID = 'demo-org';

function buildLogin(fullName: string, role: User['role'], region: string | null): TestLogin {
  const id = fullName.toLowerCase().replace(' ', '-');
  return { id, email: `${id.replace('-', '.')}@example.com`, full_name: fullName, role, region };
}

export const ADMIN_LOGIN = buildLogin('Helen Marsh', 'admin', null);
export const MANAGER_LOGIN = buildLogin('Daniel Brandt', 'manager', null);
export const REGIONAL_MANAGER_LOGIN = buildLogin('Sofia Lind', 'manager', 'North');
/** The worker whose day shows every task state. */
export const WORKER_LOGIN = buildLogin('Anna Weber', 'worker', 'Centre');

export const WORKER_LOGINS = [
  WORKER_LOGIN,
  buildLogin('Pavel Orlov', 'worker', 'North'),
  buildLogin('Maria Costa', 'worker', 'South'),
  buildLogin('Jonas Keller', 'worker', 'Centre'),
  buildLogin('Irina Volkova', 'worker', 'North'),
  buildLogin('Omar Haddad', 'worker', 'South'),
  buildLogin('Clara Novak', 'worker', 'Centre'),
  buildLogin('Tom Ellis', 'worker', 'North'),
  buildLogin('Leyla Demir', 'worker', 'South'),
  buildLogin('Marek Zielinski', 'worker', 'Centre'),
  buildLogin('Nina Berg', 'worker', 'North'),
  buildLogin('Victor Reyes', 'worker', 'South'),
];

/** The logins that the launcher prints and the dev menus offer. */
export const TEST_LOGINS = [
  ADMIN_LOGIN,
  MANAGER_LOGIN,
  REGIONAL_MANAGER_LOGIN,
  ...WORKER_LOGINS.slice(0, 3),
];
