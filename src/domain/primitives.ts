import * as z from 'zod';

const CANONICAL_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

/** U+0000 is removed because it truncates a string in the iOS SQLite bridge. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replaceAll('\0', ''))
    .check(({ value, issues }) => {
      if (value.length > maxLength && countCodePoints(value) > maxLength) {
        issues.push({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          input: value,
          message: `length must be at most ${maxLength} code points, received ${countCodePoints(value)}`,
        });
      }
    });
}

export function isBlank(text: string | null | undefined): boolean {
  return !text || text.trim() === '';
}

/** Text of 1 to `maxLength` code points that is not only whitespace. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(text => !isBlank(text), 'text must not be blank');
}

/** Text of at most `maxLength` code points; blank text becomes null. */
export function createNullableTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite(text => (isBlank(text) ? null : text));
}

/** Single-line text, such as a name: trimmed, with each whitespace run collapsed to one space. */
export function createLineSchema(maxLength: number): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .pipe(createRequiredTextSchema(maxLength));
}

export const idSchema = z.guid().toLowerCase();

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Output is UTC with milliseconds, so that string order equals chronological order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => toTimestamp(Date.parse(text)))
  .refine(text => text.length === CANONICAL_TIMESTAMP_LENGTH, 'year must have four digits');

const MAX_REPORTED_ISSUES = 10;
const MAX_ISSUE_MESSAGE_LENGTH = 200;

/** Maps each invalid field path to its message. The size is bounded whatever the input. */
export function describeValidationError(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(issue => [
        issue.path.join('.') || 'input',
        issue.message.slice(0, MAX_ISSUE_MESSAGE_LENGTH),
      ]),
  );
}
