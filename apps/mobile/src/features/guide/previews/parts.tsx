import { formatGlucose } from '@miqdar/clinical';
import type { ColorName, FontSizeName, IconName } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Badge, BrandGradient, Icon, IconTile, Text } from '../../../ui';

/** Draws the top of a phone, marked as an example so that its figures cannot pass for a result. */
export function PhoneFrame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center overflow-hidden rounded-t-card border-b-4 border-brand bg-brand px-card pt-card">
      <BrandGradient />
      <View className="w-full max-w-[284px] rounded-t-sheet bg-scrim px-1.5 pt-1.5">
        <View accessible className="gap-1.5 rounded-t-hero bg-background px-2.5 pb-3 pt-1.5">
          <View className="h-1.5 w-12 self-center rounded-pill bg-border" />
          <View className="flex-row items-center gap-2">
            <Text weight="bold" className="flex-1 ps-1">
              {title}
            </Text>
            <Badge tone="primary" label={t('guide.example')} />
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}

export function PreviewCard({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={clsx('rounded-input border border-border bg-surface px-2.5 py-1.5', className)}
    >
      {children}
    </View>
  );
}

type PreviewFigureProps = {
  value: string | number;
  unit?: string;
  size?: FontSizeName;
  color?: ColorName;
};

export function PreviewFigure({
  value,
  unit,
  size = 'subheading',
  color = 'text',
}: PreviewFigureProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Text isMono size={size} weight="semibold" color={color}>
        {value}
      </Text>
      <Text size="caption" color={color}>
        {unit}
      </Text>
    </View>
  );
}

export function PreviewField({
  label,
  ...figure
}: PreviewFigureProps & { label: string }): ReactNode {
  return (
    <PreviewCard className="flex-1 justify-between">
      <Text size="caption" color="textSecondary">
        {label}
      </Text>
      <PreviewFigure {...figure} />
    </PreviewCard>
  );
}

export function PreviewGlucoseField({
  label,
  glucoseMgdl,
}: {
  label: string;
  glucoseMgdl: number;
}): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <PreviewField
      label={label}
      value={formatGlucose(glucoseMgdl, unit)}
      unit={t(`glucose.units.${unit}`)}
    />
  );
}

type PreviewRowProps = { title: string; subtitle?: string; icon?: IconName; children?: ReactNode };

export function PreviewRow({ title, subtitle, icon, children }: PreviewRowProps): ReactNode {
  return (
    <PreviewCard className="flex-row items-center gap-2">
      {icon && <IconTile name={icon} size={30} />}
      <View className="flex-1">
        <Text size="label" weight="semibold">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </PreviewCard>
  );
}

export function PreviewButton({ label, icon }: { label: string; icon: IconName }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5 rounded-pill bg-primaryContainer px-3 py-1.5">
      <Icon name={icon} size={14} />
      <Text size="caption" weight="semibold" color="primary" isCentered className="shrink">
        {label}
      </Text>
    </View>
  );
}
