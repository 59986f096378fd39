import type { IconName, Tone } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from './card';
import { Icon, IconTile } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" size="label" weight="semibold" color="textSecondary" className="mt-2 px-1">
      {children}
    </Text>
  );
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider className="mx-card" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type ListGroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a ListGroup in a virtualized list, where rows have no common parent to style. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <View
      className={clsx(
        'border-x bg-surface',
        isDark ? 'border-border' : 'border-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider className="mx-card" />}
      {children}
    </View>
  );
}

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      className="min-h-control flex-row items-center gap-gap px-card py-3"
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {subtitle !== undefined && (
          <Text size="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevronForward" color="textSecondary" size={18} />)}
    </Container>
  );
}
