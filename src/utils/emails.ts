import { z } from 'zod';

const EMAIL_SCHEMA = z.email({ pattern: z.regexes.unicodeEmail });
const LIST_SEPARATOR = /[\s,;<>()"]+/;

export function isEmail(text: string): boolean {
  return EMAIL_SCHEMA.safeParse(text).success && /@.+\.[^.]+$/.test(text);
}

/**
 * Returns the distinct, lower-case words of `text` that contain "@", valid or
 * not. Other words, such as the names in a pasted address list, are ignored.
 */
export function extractEmails(text: string): string[] {
  const words = text
    .toLowerCase()
    .split(LIST_SEPARATOR)
    .filter(word => word.includes('@'))
    .map(word => word.replace(/^mailto:|\.$/g, ''));
  return [...new Set(words)];
}
