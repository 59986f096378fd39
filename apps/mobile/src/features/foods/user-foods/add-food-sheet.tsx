import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { ListRow, Sheet } from '../../../ui';
import { openUserFoodForm } from '../routes';

const FORMS = [
  { kind: 'label', icon: 'article' },
  { kind: 'recipe', icon: 'cookingPot' },
] as const;

type AddFoodSheetProps = { name: string; onClose: () => void };

export function AddFoodSheet({ name, onClose }: AddFoodSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('foods.form.add')} onClose={onClose}>
      {FORMS.map(({ kind, icon }) => (
        <View key={kind} className="rounded-card border border-border">
          <ListRow
            icon={icon}
            title={t(`foods.form.${kind}.newTitle`)}
            subtitle={t(`foods.form.${kind}.description`)}
            onPress={() => {
              onClose();
              openUserFoodForm(kind, { name });
            }}
          />
        </View>
      ))}
    </Sheet>
  );
}
