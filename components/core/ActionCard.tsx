import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from './appearance';
import { TappableCard } from './Card';
import { Emblem, type EmblemLook } from './Emblem';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props extends EmblemLook {
  title: string;
  description: string;
  onPress: () => void;
  children?: ReactNode;
  /** What `children` say, for a screen reader. */
  spokenDetail?: string;
}

export function ActionCard({
  icon,
  gradient,
  title,
  description,
  onPress,
  children,
  spokenDetail = '',
}: Props) {
  const cramped = useCramped();
  return (
    <TappableCard
      label={`${title}. ${description} ${spokenDetail}`.trim()}
      onPress={onPress}
      style={!cramped && layout.row}
    >
      <Emblem icon={icon} gradient={gradient} />
      <View style={[layout.tightStack, !cramped && layout.fill]}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
        {children}
      </View>
      {!cramped && <Icon name="chevron-forward" size={20} color="muted" />}
    </TappableCard>
  );
}
