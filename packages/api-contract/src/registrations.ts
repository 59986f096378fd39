import {
  _default as withDefault,
  boolean,
  enum as enumeration,
  extend,
  gte,
  int,
  nullable,
  object,
  overwrite,
  refine,
  type core,
  type output,
} from 'zod/mini';
import { COUNTRY_CODES } from './countries';
import { clientIdSchema, createTextSchema, INBOX_LIMITS, nameSchema } from './inbox-fields';
import { normalizePhoneNumber } from './phone-number';

export const RELATIONS = ['parent', 'self'] as const;
export type Relation = (typeof RELATIONS)[number];

const fieldsSchema = object({
  name: nameSchema,
  country: enumeration(COUNTRY_CODES),
  relation: enumeration(RELATIONS),
  childBirthYear: withDefault(nullable(int().check(gte(INBOX_LIMITS.minChildBirthYear))), null),
  phone: createTextSchema(1, INBOX_LIMITS.maxPhoneLength),
  consent: boolean().check(refine((hasConsented) => hasConsented, 'must be true')),
});

const requestSchema = extend(fieldsSchema, { clientId: clientIdSchema });

export type RegistrationFields = output<typeof fieldsSchema>;
export type RegistrationRequest = output<typeof requestSchema>;

/** Runs a cross-field check once its own fields are valid, so a form shows all errors together. */
function requireValidFields(
  ...fieldNames: (keyof RegistrationFields)[]
): (payload: core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every(
      ({ path = [] }) => path.length > 0 && !fieldNames.some((name) => name === path[0]),
    );
}

function createCrossFieldChecks<Fields extends RegistrationFields>(
  getCurrentYear: () => number,
): core.$ZodCheck<Fields>[] {
  return [
    refine(({ phone, country }) => normalizePhoneNumber(phone, country) !== null, {
      path: ['phone'],
      error: 'must be a valid number, in international form or in the local form of country',
      when: requireValidFields('phone', 'country'),
    }),
    refine(
      ({ relation, childBirthYear }) =>
        relation === 'self' || (childBirthYear !== null && childBirthYear <= getCurrentYear()),
      {
        path: ['childBirthYear'],
        error: 'must be the current year or earlier when relation is "parent"',
        when: requireValidFields('relation', 'childBirthYear'),
      },
    ),
    overwrite((fields) => ({
      ...fields,
      phone: normalizePhoneNumber(fields.phone, fields.country) ?? fields.phone,
      childBirthYear: fields.relation === 'parent' ? fields.childBirthYear : null,
    })),
  ];
}

/** In the output, phone is in E.164 form and childBirthYear is null unless relation is "parent". */
export function createRegistrationFieldsSchema(getCurrentYear: () => number): typeof fieldsSchema {
  return fieldsSchema.check(...createCrossFieldChecks<RegistrationFields>(getCurrentYear));
}

export function createRegistrationRequestSchema(
  getCurrentYear: () => number,
): typeof requestSchema {
  return requestSchema.check(...createCrossFieldChecks<RegistrationRequest>(getCurrentYear));
}
