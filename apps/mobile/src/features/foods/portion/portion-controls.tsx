import { canWeighFood, type Food } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTyping } from '../../../components/use-is-typing';
import { useTranslation } from '../../../i18n';
import { Chip, FieldError, IconButton, Input, Text } from '../../../ui';
import { describeServing, formatPortionWeight } from '../food-text';
import type { PortionInput } from './use-portion';

type PortionControlsProps = { food: Food; input: PortionInput };

export function PortionControls({ food, input }: PortionControlsProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isTyping = useIsTyping(input.text);
  const isWeight = input.kind === 'weight';
  const label = t(isWeight ? 'foods.detail.weight' : 'foods.detail.portion');
  const weight =
    input.portion && canWeighFood(food)
      ? t('foods.detail.portionWeight', { weight: formatPortionWeight(food, input.portion, t) })
      : null;
  const caption = isWeight ? t('foods.detail.weightHint') : weight;
  const error = isTyping ? undefined : input.error;

  return (
    <>
      <View role="radiogroup" aria-label={t('foods.detail.measure')} className="flex-row gap-2">
        <View className="shrink">
          <Chip
            role="radio"
            label={describeServing(food, translator)}
            isSelected={!isWeight}
            onPress={() => input.setKind('servings')}
          />
        </View>
        {canWeighFood(food) && (
          <Chip
            role="radio"
            label={t('foods.detail.byWeight')}
            isSelected={isWeight}
            onPress={() => input.setKind('weight')}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-20">
          <Text weight="semibold">{label}</Text>
          {caption !== null && (
            <Text size="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            icon="minus"
            variant="tinted"
            label={t('foods.detail.decrease')}
            isDisabled={input.previousAmount === null}
            onPress={() => input.setText(String(input.previousAmount))}
          />
          <View className={isWeight ? 'w-28' : 'w-[92px]'}>
            <Input
              isNumeric
              isCentered
              selectTextOnFocus
              inputMode="decimal"
              returnKeyType="done"
              inputAccessoryViewButtonLabel={t('common.done')}
              aria-label={label}
              isInvalid={error !== undefined}
              value={input.text}
              onChangeText={input.setText}
            />
          </View>
          <IconButton
            icon="plus"
            variant="tinted"
            label={t('foods.detail.increase')}
            isDisabled={input.nextAmount === null}
            onPress={() => input.setText(String(input.nextAmount))}
          />
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}
