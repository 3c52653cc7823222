import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { MODES, type Mode } from '@/engine/modes';
import { useDeferredStats } from '@/store/profile';

export function ModeRow({ mode }: { mode: Mode }) {
  const t = useT();
  const { rounds, bestScores } = useDeferredStats();
  const { board } = MODES[mode];
  const best = board === mode ? bestScores[board] : undefined;
  const facts = [t('stats.rounds', { count: rounds[mode] ?? 0 })];
  if (best !== undefined) facts.unshift(t('common.best', { score: best }));
  return (
    <View accessible style={layout.spread}>
      <Text variant="label">{t(`mode.${mode}`)}</Text>
      <Text variant="small" color="muted">
        {facts.join(' · ')}
      </Text>
    </View>
  );
}
