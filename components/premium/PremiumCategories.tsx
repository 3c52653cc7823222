import { View } from 'react-native';
import { useCramped, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Emblem } from '@/components/core/Emblem';
import { layout } from '@/components/core/layout';
import { CATEGORY_LOOKS } from '@/components/core/looks';
import { Text } from '@/components/core/Text';
import type { Category } from '@/engine/word';

export function PremiumCategories({ categories }: { categories: Category[] }) {
  const t = useT();
  const cramped = useCramped();
  return (
    <Card>
      {categories.map(({ id, wordCount, sampleLemmas }) => (
        <View key={id} style={layout.row}>
          {!cramped && <Emblem {...CATEGORY_LOOKS[id]} size={44} />}
          <View style={layout.fill}>
            <View style={layout.spread}>
              <Text variant="label">{t(`category.${id}`)}</Text>
              <Text variant="caption" weight="semibold" color="green">
                {t('common.words', { count: wordCount })}
              </Text>
            </View>
            <Text variant="caption" color="muted" italian>
              {sampleLemmas.join(', ')}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
