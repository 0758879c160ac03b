import { z } from 'zod';

import { CODE_LENGTH } from './signInCode';

const MAX_EMAIL_LENGTH = 254;
const MIN_NICKNAME_LENGTH = 3;
const MAX_NICKNAME_LENGTH = 20;
/** Longer input is refused before it is normalized. */
const MAX_RAW_INPUT_LENGTH = 1000;

const ZERO_WIDTH_AND_BIDI_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** Arabic-Indic and Persian digits. In both ranges the low four bits are the digit's value. */
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Undoes what keyboards and pasting add: full-width forms, local digits, invisible characters. */
function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ZERO_WIDTH_AND_BIDI_CHARACTERS, '')
    .replace(EASTERN_ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

const textInputSchema = z
  .string()
  .max(MAX_RAW_INPUT_LENGTH, { error: 'That is too long', abort: true })
  .overwrite(normalizeInput);

export const emailSchema = textInputSchema
  .toLowerCase()
  .min(1, 'Enter your e-mail address')
  .max(MAX_EMAIL_LENGTH, 'That address is too long')
  .pipe(z.email('Enter an address like name@example.com'));

export const codeSchema = textInputSchema
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail`);

export const nicknameSchema = textInputSchema
  .regex(/^\w*$/, 'Use only the letters A–Z, digits and _')
  .min(MIN_NICKNAME_LENGTH, `Use at least ${MIN_NICKNAME_LENGTH} characters`)
  .max(MAX_NICKNAME_LENGTH, `Use at most ${MAX_NICKNAME_LENGTH} characters`)
  // A nickname is a document id, and Firestore reserves ids that match __.*__.
  .refine((nickname) => !/^__.*__$/.test(nickname), 'A nickname can’t start and end with __');
