import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useCramped } from '@/components/core/appearance';
import { SoftDisc } from '@/components/core/Emblem';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { radius, type IconName, type Tone } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
}

export function RowLabel({
  icon,
  label,
  detail,
  tone,
  children,
}: Props & { children?: ReactNode }) {
  const cramped = useCramped();
  return (
    <View style={[layout.row, layout.grow]}>
      {!cramped && <SoftDisc icon={icon} tone={tone} size={36} />}
      <View style={layout.fill}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...row }: Props & { onPress: () => void }) {
  return (
    <Tappable label={row.label} accessibilityHint={row.detail} onPress={onPress}>
      <RowLabel {...row}>
        <Icon name="chevron-forward" size={20} color="muted" />
      </RowLabel>
    </Tappable>
  );
}

/** The whole row is the switch, which makes it a far larger target than the system's own. */
export function SwitchRow({
  on,
  onChange,
  ...row
}: Props & { on: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-checked={on} label={row.label} onPress={() => onChange(!on)}>
      <RowLabel {...row}>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </RowLabel>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.circle, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: radius.circle, backgroundColor: colors.white },
}));
