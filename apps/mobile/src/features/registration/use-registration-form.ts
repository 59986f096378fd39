import { zodResolver } from '@hookform/resolvers/zod';
import {
  createRegistrationFieldsSchema,
  type CountryCode,
  type RegistrationFields,
  type Relation,
} from '@miqdar/api-contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pipe, transform, type input, type ZodMiniType } from 'zod/mini';
import { parseOptionalNumber } from '../../components/inbox-form';
import { useAppSelector } from '../../data/hooks';
import { selectLastSenderName, selectRegistration } from '../../data/outbox/slice';

export type RegistrationFormValues = {
  name: string;
  country: CountryCode | null;
  relation: Relation;
  childBirthYear: string;
  phone: string;
  consent: boolean;
};

export function useRegistrationForm(
  currentYear: number,
): UseFormReturn<RegistrationFormValues, unknown, RegistrationFields> {
  const registration = useAppSelector(selectRegistration);
  const lastSenderName = useAppSelector(selectLastSenderName);

  return useForm({
    defaultValues: {
      name: registration?.name ?? lastSenderName,
      country: registration?.country ?? null,
      relation: registration?.relation ?? 'parent',
      childBirthYear: String(registration?.childBirthYear ?? ''),
      phone: registration?.phone ?? '',
      // Consent covers one submission, so changed details need it again.
      consent: false,
    },
    resolver: zodResolver(createFormSchema(currentYear)),
  });
}

function createFormSchema(
  currentYear: number,
): ZodMiniType<RegistrationFields, RegistrationFormValues> {
  const fieldsSchema: ZodMiniType<RegistrationFields> = createRegistrationFieldsSchema(
    () => currentYear,
  );
  return pipe(
    transform((values: RegistrationFormValues): input<typeof fieldsSchema> => ({
      ...values,
      // The field is hidden for "self", where its leftover text must not block sending.
      childBirthYear:
        values.relation === 'parent' ? parseOptionalNumber(values.childBirthYear) : null,
    })),
    fieldsSchema,
  );
}
