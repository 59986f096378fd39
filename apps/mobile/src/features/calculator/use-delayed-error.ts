import { useIsTyping } from '../../components/use-is-typing';

/** The props of a NumberField that is validated as it is typed. */
export type TypedField = {
  label: string;
  unit: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

/** Hides `field.error` until typing pauses, so that "1" on the way to "120" is not an error. */
export function useDelayedError(field: TypedField): TypedField {
  const isTyping = useIsTyping(field.value);
  return isTyping ? { ...field, error: undefined } : field;
}
