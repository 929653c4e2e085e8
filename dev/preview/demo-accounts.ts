/** Logins that `server/dev/seed` creates. */
export const DEMO_PASSWORD = 'brightway-demo';

export const DEMO_ACCOUNTS = {
  owner: { name: 'Jordan Wells', email: 'jordan@example.com' },
  manager: { name: 'Priya Shah', email: 'priya@example.com' },
  supervisor: { name: 'Dana Kowalski', email: 'dana@example.com' },
  staff: { name: 'Ana Ruiz', email: 'ana@example.com' },
} as const;

export type DemoRole = keyof typeof DEMO_ACCOUNTS;
