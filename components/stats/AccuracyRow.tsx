import { View } from 'react-native';
import { useCramped, useT } from '@/components/core/appearance';
import { Emblem } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { CATEGORY_LOOKS } from '@/components/core/looks';
import { Meter } from '@/components/core/Meter';
import { Text } from '@/components/core/Text';
import { accuracy, accuracyPercent } from '@/engine/stats';
import type { CategoryId } from '@/engine/word';
import { useDeferredStats } from '@/store/profile';

export function AccuracyRow({ categoryId }: { categoryId: CategoryId }) {
  const t = useT();
  const cramped = useCramped();
  const { attempts = 0, correct = 0 } = useDeferredStats().categories[categoryId] ?? {};
  const share = accuracy(correct, attempts);
  const name = t(`category.${categoryId}`);
  const record =
    attempts === 0
      ? t('stats.unplayed')
      : t('stats.record', { percent: accuracyPercent(correct, attempts), correct, attempts });
  return (
    <View accessible role="group" aria-label={`${name}: ${record}`} style={layout.row}>
      {!cramped && <Emblem {...CATEGORY_LOOKS[categoryId]} size={36} />}
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.spread}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {record}
          </Text>
        </View>
        <Meter share={share} gradient={share < 0.6 ? 'coral' : 'brand'} />
      </View>
    </View>
  );
}
