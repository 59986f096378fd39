import { z } from 'zod';
import type { Strings } from '../i18n';

/** Messages by field name. The key `form` holds a message that concerns no single field. */
export type FormErrors = Record<string, string>;

export type FormResult<Data> =
  { kind: 'valid'; data: Data } | { kind: 'invalid'; errors: FormErrors };

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * Reads fields of a body or query; a missing or repeated field is empty. NUL is dropped because
 * PostgreSQL cannot store it.
 */
export function readTextFields<Name extends string>(
  source: unknown,
  names: readonly Name[],
): Record<Name, string> {
  const fields: Record<string, unknown> = Object(source);
  const entries = names.map((name) => {
    const value = fields[name];
    const text = typeof value === 'string' ? value : '';
    return [name, text.replaceAll('\r\n', '\n').replaceAll('\0', '').trim()];
  });
  return Object.fromEntries(entries);
}

export function findOption<Option extends string>(
  options: readonly Option[],
  value: string | undefined,
): Option | undefined {
  return options.find((option) => option === value);
}

export function createOptionalTextSchema(strings: Strings, maxLength: number): z.ZodString {
  return z.string().max(maxLength, strings.validation.tooLong(maxLength));
}

export function createRequiredTextSchema(strings: Strings, maxLength: number): z.ZodString {
  return createOptionalTextSchema(strings, maxLength).min(1, strings.validation.required);
}

/** Reports the first error of each field. */
export function validateForm<Data>(schema: z.ZodType<Data>, values: object): FormResult<Data> {
  const result = schema.safeParse(values);
  if (result.success) return { kind: 'valid', data: result.data };

  const errors: FormErrors = {};
  for (const issue of result.error.issues) errors[String(issue.path[0])] ??= issue.message;
  return { kind: 'invalid', errors };
}
