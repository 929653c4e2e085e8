import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { getEnvironment, PYTHON } from '../../scripts/stack';
import type { SubscriptionStatus } from '../../src/types/subscription';
import { publicApi } from './api';
import type { TestCompany } from './company';
import { createEmail, TestMember } from './member';
import { TEST_STACK } from './test-stack';

export function setSubscriptionStatus(
  company: TestCompany,
  status: SubscriptionStatus,
) {
  return company.owner.api.post('/dev/subscription', { status });
}

/** Runs the operator's command line against the test database, and returns its output. */
export async function runOperatorCommand(commandLine: string): Promise<string> {
  const { stdout } = await promisify(exec)(
    `${PYTHON} siteattest.cli ${commandLine}`,
    {
      env: { ...process.env, ...getEnvironment(TEST_STACK) },
    },
  );
  return stdout;
}

/** Returns the Owner of a company without sites, tasks or other members. */
export async function createNewOwner(): Promise<TestMember> {
  const { data: companyId } = await publicApi.post<string>('/dev/companies', {
    name: 'Brightway Cleaning',
    timeZone: 'America/New_York',
  });
  const email = createEmail('Jordan Wells');
  const { data: session } = await publicApi.post('/dev/members', {
    companyId,
    email,
    name: 'Jordan Wells',
    role: 'owner',
    siteIds: [],
  });
  return new TestMember(email, session);
}
