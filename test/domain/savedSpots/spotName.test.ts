import {
  findNameProblem,
  getNameLength,
  normalizeName,
  shortenName,
} from '@/domain/savedSpots/spotName';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('a name is trimmed', () => {
  expect(normalizeName('\u00A0 Ridge east \n')).toBe('Ridge east');
});

test('line breaks and control characters in a pasted name become one space', () => {
  expect(normalizeName('Ridge\r\n\u0000  east')).toBe('Ridge east');
});

test('an ideographic space inside a name is kept', () => {
  expect(normalizeName('河口湖\u3000北岸')).toBe('河口湖\u3000北岸');
});

test.each(['', '   ', '\u200B', ' \u200E '])('%j is an empty name', (text) => {
  expect(findNameProblem(normalizeName(text))).toBe('empty');
});

test.each([FAMILY_EMOJI, '🇯🇵', '👍🏽', 'e\u0301'])('%s counts as one character', (character) => {
  expect(getNameLength(normalizeName(character))).toBe(1);
});

test('a name of 40 emoji is valid', () => {
  expect(findNameProblem(FAMILY_EMOJI.repeat(40))).toBeNull();
});

test('a name of 41 characters is too long', () => {
  expect(findNameProblem('a'.repeat(41))).toBe('tooLong');
});

test('shortening leaves a name of 40 characters unchanged', () => {
  expect(shortenName('a'.repeat(40))).toBe('a'.repeat(40));
});

test('shortening never splits an emoji', () => {
  expect(shortenName(FAMILY_EMOJI.repeat(41))).toBe(`${FAMILY_EMOJI.repeat(39)}…`);
});
