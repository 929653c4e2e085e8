/** An item of `GET /dev/mail`, which lists the newest first. */
export interface CaughtMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

/** Returns the deep link to which the server page at `url` hands over. */
export async function resolveAppLink(url: string): Promise<string> {
  const html = await (await fetch(url)).text();
  const link = /siteattest:\/\/[^"'\s<]+/.exec(html)?.[0];
  if (!link) {
    throw new Error(`The page at ${url} has no siteattest:// link`);
  }
  return link.replaceAll('&amp;', '&');
}
