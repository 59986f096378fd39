import { COUNTRY_CODES, COUNTRY_NAMES, type CountryCode } from '@miqdar/api-contract';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation, type Language } from '../../i18n';
import { Chip, Field, Icon, Sheet, Text, Touchable } from '../../ui';

type CountryFieldProps = {
  value: CountryCode | null;
  error: string | undefined;
  onChange: (value: CountryCode) => void;
};

/** Opens a sheet of chips, where all 23 choices fit without the scrolling that a Select needs. */
export function CountryField({ value, error, onChange }: CountryFieldProps): ReactNode {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('registration.country');
  const valueText =
    value === null ? t('registration.countryPlaceholder') : COUNTRY_NAMES[value][language];

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className={clsx(
          'min-h-control flex-row items-center gap-2 rounded-input border bg-surface px-3',
          error === undefined ? 'border-inputBorder' : 'border-low',
        )}
      >
        <Icon name="globe" color="textSecondary" size={20} />
        <Text
          size="subheading"
          color={value === null ? 'textSecondary' : 'text'}
          className="flex-1"
        >
          {valueText}
        </Text>
        <Icon name="chevronDown" color="text" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
            {sortCountryCodes(language).map((code) => (
              <Chip
                key={code}
                role="radio"
                label={COUNTRY_NAMES[code][language]}
                isSelected={code === value}
                onPress={() => {
                  onChange(code);
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Field>
  );
}

/** Returns the countries in the alphabetical order of `language`, with "other" last. */
function sortCountryCodes(language: Language): CountryCode[] {
  const collator = new Intl.Collator(language);
  const namedCodes = COUNTRY_CODES.filter((code) => code !== 'other').sort((first, second) =>
    collator.compare(COUNTRY_NAMES[first][language], COUNTRY_NAMES[second][language]),
  );
  return [...namedCodes, 'other'];
}
