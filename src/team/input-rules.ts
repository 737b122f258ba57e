import { z } from 'zod';

// The import is relative because parse-roster.ts loads this file without the path alias.
import { parseInteger } from '../lib';

const MAX_TEAM_NAME_LENGTH = 40;
const MAX_SPORT_LENGTH = 30;
export const MAX_PLAYER_NAME_LENGTH = 30;
export const MAX_SHIRT_NUMBER = 99;

/** Format and control characters, except whitespace and the joiners that some scripts spell with. */
const INVISIBLE_CHARACTERS = /(?![\t-\r\u200C\u200D])[\p{Cf}\p{Cc}]/gu;
const JOINERS_AT_WORD_EDGE = /(^|\s)[\u200C\u200D]+|[\u200C\u200D]+(?=\s|$)/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(JOINERS_AT_WORD_EDGE, '$1');
}

/** Returns text in NFC, trimmed, with single spaces and without invisible characters. */
export function normalizeText(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** maxLength counts code points, so that it is the same for every script. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const teamDetailsSchema = z.object({
  name: createTextSchema(MAX_TEAM_NAME_LENGTH).min(1, 'Enter a team name.'),
  /** Empty if the user chose no sport. */
  sport: createTextSchema(MAX_SPORT_LENGTH),
});

export const playerNameSchema = createTextSchema(MAX_PLAYER_NAME_LENGTH).min(1, 'Enter a name.');

const shirtNumberSchema = z
  .int(`Use 0–${MAX_SHIRT_NUMBER}.`)
  .min(0)
  .max(MAX_SHIRT_NUMBER)
  .optional();

/** Parses typed or pasted text. Blank text means no shirt number. */
export const shirtNumberTextSchema = z
  .string()
  .overwrite(normalizeText)
  .transform((text) => (text === '' ? undefined : (parseInteger(text.replace(/^#/, '')) ?? NaN)))
  .pipe(shirtNumberSchema);

export const playerDetailsSchema = z.object({
  name: playerNameSchema,
  number: shirtNumberSchema,
  nonRotating: z.boolean(),
});

export const playerFormSchema = playerDetailsSchema.extend({ number: shirtNumberTextSchema });

export type TeamDetails = z.infer<typeof teamDetailsSchema>;
export type PlayerDetails = z.infer<typeof playerDetailsSchema>;
export type PlayerFormValues = z.input<typeof playerFormSchema>;
