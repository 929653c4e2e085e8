import { customAlphabet } from 'nanoid';

const createHex = customAlphabet('0123456789abcdef');
const createVariantDigit = customAlphabet('89ab', 1);

/** Returns a random version 4 UUID. */
export function createId(): string {
  return [
    createHex(8),
    createHex(4),
    `4${createHex(3)}`,
    `${createVariantDigit()}${createHex(3)}`,
    createHex(12),
  ].join('-');
}
