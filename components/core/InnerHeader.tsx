import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '@/lib/navigation';
import { space } from '@/theme';
import { themedStyles, useCramped, useT } from './appearance';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function InnerHeader({ title, subtitle, action }: Props) {
  const t = useT();
  const go = useGo();
  const cramped = useCramped();
  return (
    <View style={[layout.tightRow, useStyles().header]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={go.back} />
      <View style={layout.fill}>
        <Text variant="heading" heading={1}>
          {title}
        </Text>
        {subtitle && !cramped && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    minHeight: 64,
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
