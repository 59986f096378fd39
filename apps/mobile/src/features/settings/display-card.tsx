import { GLUCOSE_UNITS } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { SavedChoiceField } from '../../components/saved-choice-field';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectPreferences, THEME_PREFERENCES } from '../../data/preferences/slice';
import { changeLanguage, changeTheme } from '../../data/preferences/thunks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { changeSettings } from '../../data/settings/thunks';
import { LANGUAGE_OPTIONS, useTranslation } from '../../i18n';
import { Card } from '../../ui';

export function DisplayCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const glucoseUnit = useAppSelector(selectGlucoseUnit);

  return (
    <Card className="gap-gap">
      <SavedChoiceField
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onSave={(language) => dispatch(changeLanguage(language))}
      />
      <SavedChoiceField
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((theme) => ({
          value: theme,
          label: t(`settings.themes.${theme}`),
        }))}
        value={preferences.theme}
        onSave={(theme) => dispatch(changeTheme(theme))}
      />
      <SavedChoiceField
        label={t('glucose.unitLabel')}
        options={GLUCOSE_UNITS.map((unit) => ({ value: unit, label: t(`glucose.units.${unit}`) }))}
        value={glucoseUnit}
        onSave={(unitPref) => dispatch(changeSettings({ unitPref }))}
      />
    </Card>
  );
}
