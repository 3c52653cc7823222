import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/accessibility';
import { radius, space, type IconName, type Tone } from '@/theme';
import { useColors, useCramped } from './appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Spoken as soon as it appears. */
  urgent?: boolean;
  action?: ReactNode;
  /** Passed to the `Text` of `message`. */
  fitBeside?: number;
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon = 'information-circle',
  urgent,
  action,
  fitBeside,
}: Props) {
  const backgroundColor = useColors()[`${tone}Fill`];
  const cramped = useCramped();
  useAnnouncement(urgent ? (title ?? message) : null);
  return (
    <View style={[layout.row, styles.notice, { backgroundColor }]}>
      {!cramped && <Icon name={icon} color={tone} />}
      <View role={urgent ? 'alert' : undefined} style={layout.fill}>
        {title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={tone} fitBeside={fitBeside}>
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.field } });
