import { codeSchema, emailSchema, nicknameSchema } from '../inputSchemas';

const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('emailSchema', () => {
  test.each([
    [' Name@Example.COM ', 'name@example.com'],
    ['\u202Aname@example.com\u202C\u00A0', 'name@example.com'],
    ['ｎａｍｅ＠example.com', 'name@example.com'],
    ["o'name+tag@mail.example.co.uk", "o'name+tag@mail.example.co.uk"],
  ])('reads %j as %s', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  test.each([
    ['blank input', ' ', 'Enter your e-mail address'],
    ['a missing domain', 'name@example', 'Enter an address like name@example.com'],
    ['two addresses', 'a@example.com,b@example.com', 'Enter an address like name@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`, 'That address is too long'],
    ['a megabyte', 'a'.repeat(1_000_000), 'That is too long'],
  ])('refuses %s', (_description, input, expectedMessage) => {
    expect(getFirstMessage(emailSchema, input)).toBe(expectedMessage);
  });
});

describe('codeSchema', () => {
  test.each(['012345', '012 345\n', '012-345', '０１２３４５', '٠١٢٣٤٥', '۰۱۲۳۴۵'])(
    'reads %j as 012345',
    (input) => {
      expect(codeSchema.parse(input)).toBe('012345');
    },
  );

  test.each(['', '12345', '1234567', '12345a'])('refuses %j', (input) => {
    expect(getFirstMessage(codeSchema, input)).toBe('Enter the 6 digits from the e-mail');
  });
});

describe('nicknameSchema', () => {
  test.each(['abc', 'Push_Up_2026_abcdefg', '_under_', ' padded '])('accepts %j', (input) => {
    expect(nicknameSchema.parse(input)).toBe(input.trim());
  });

  test.each([
    ['ab', 'Use at least 3 characters'],
    ['a'.repeat(21), 'Use at most 20 characters'],
    ['two words', 'Use only the letters A–Z, digits and _'],
    ['Athlete-4821', 'Use only the letters A–Z, digits and _'],
    ['pl\u0430nk', 'Use only the letters A–Z, digits and _'],
    ['__name__', 'A nickname can’t start and end with __'],
  ])('refuses %j', (input, expectedMessage) => {
    expect(getFirstMessage(nicknameSchema, input)).toBe(expectedMessage);
  });
});
