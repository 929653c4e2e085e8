import { removeInvalidCharacters } from './text';

test('removes NUL and half an emoji, and keeps a whole one', () => {
  expect(removeInvalidCharacters('Tap\0 2 🚰\ud83d')).toBe('Tap 2 🚰');
});
