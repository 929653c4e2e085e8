import { expect, type Locator } from '@playwright/test';
import { readMail } from './mail';
import type { Phone } from './phone';

export function getButton(phone: Phone, name: string | RegExp): Locator {
  return phone.getByRole('button', { name, exact: true });
}

export function getField(phone: Phone, name: string): Locator {
  return phone.getByRole('textbox', { name, exact: true });
}

export async function openSettingsRow(phone: Phone, title: string) {
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await getButton(phone, new RegExp(`^${title}`)).click();
}

export async function signIn(phone: Phone, email: string, password: string) {
  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(password);
  await getButton(phone, 'Sign in').click();
}

export async function readCode(email: string, subject?: RegExp) {
  const { text } = await readMail(email, subject);
  return /^ +(\w{4}-\w{4})/m.exec(text)![1]!;
}

export async function expectTabs(phone: Phone, names: string[]) {
  const tabs = phone.getByRole('tablist').last().getByRole('tab');
  await expect(tabs).toHaveText(names.map(name => new RegExp(name)));
}
