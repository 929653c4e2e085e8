import { expect } from '@playwright/test';
import { resolveAppLink, type CaughtMail } from '../../dev/preview/caught-mail';
import { publicApi } from './api';

/** Waits for a mail to `to` whose subject matches, and returns the newest. */
export async function readMail(to: string, subject = /./): Promise<CaughtMail> {
  async function findMail() {
    const { data } = await publicApi.get<CaughtMail[]>('/dev/mail');
    return data.find(mail => mail.to === to && subject.test(mail.subject));
  }

  await expect.poll(findMail, `a mail to ${to}`).toBeDefined();
  return (await findMail())!;
}

/** Follows the first link in `mail` and returns its `siteattest://` link. */
export function getAppLink(mail: CaughtMail): Promise<string> {
  const url = /https?:\/\/\S+/.exec(mail.text)?.[0];
  if (!url) {
    throw new Error(`The mail "${mail.subject}" has no link`);
  }
  return resolveAppLink(url);
}
