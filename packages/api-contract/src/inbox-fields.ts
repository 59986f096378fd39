import {
  maxLength,
  minLength,
  object,
  refine,
  regex,
  string,
  trim,
  type output,
  type ZodMiniString,
} from 'zod/mini';

export const INBOX_LIMITS = {
  maxRequestBytes: 16_384,
  maxClientIdLength: 100,
  maxNameLength: 80,
  minBodyLength: 10,
  maxBodyLength: 1000,
  minChildAge: 0,
  maxChildAge: 25,
  minChildBirthYear: 1950,
  maxPhoneLength: 40,
} as const;

/** Trims the text, and refuses NUL because a PostgreSQL text column cannot store it. */
export function createTextSchema(minimum: number, maximum: number): ZodMiniString<string> {
  return string().check(
    trim(),
    minLength(minimum),
    maxLength(maximum),
    refine((text) => !text.includes('\0'), 'must not contain a NUL character'),
  );
}

export const clientIdSchema = createTextSchema(1, INBOX_LIMITS.maxClientIdLength);
export const nameSchema = createTextSchema(1, INBOX_LIMITS.maxNameLength);

/** The response of POST /messages and POST /registrations. serverId is safe as a URL segment. */
export const submissionResponseSchema = object({
  serverId: string().check(regex(/^[\w-]{1,100}$/)),
});

export type SubmissionResponse = output<typeof submissionResponseSchema>;
