import { useEffect, useState } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { ButtonBar, Frame } from '@/components/core/Frame';
import { Grid } from '@/components/core/Grid';
import { InnerHeader } from '@/components/core/InnerHeader';
import { layout } from '@/components/core/layout';
import { CATEGORY_LOOKS } from '@/components/core/looks';
import { CategoryTile } from '@/components/play/CategoryTile';
import { useStart } from '@/components/play/useStart';
import { sum } from '@/engine/stats';
import type { CategoryId } from '@/engine/word';
import { CATEGORIES, prefetchCategories } from '@/lib/bank';
import { useGo, type ScreenProps } from '@/lib/navigation';
import type { CategoryChoice } from '@/storage/settings';
import { useUnlocked } from '@/store/access';
import { livesPlan } from '@/store/plans';
import { changeSettings, useSettings } from '@/store/profile';

const wordsIn = (ids: readonly CategoryId[]) =>
  sum(CATEGORIES.filter(({ id }) => ids.includes(id)).map(({ wordCount }) => wordCount));

export function CategoryPickerScreen({ route }: ScreenProps<'CategoryPicker'>) {
  const { mode } = route.params;
  const t = useT();
  const go = useGo();
  const start = useStart();
  const unlocked = useUnlocked();
  const lastChoice = useSettings((settings) => settings.lastCategories);
  const [choice, setChoice] = useState<CategoryChoice>(lastChoice);
  const isMixed = choice === 'mixed';
  const ticked = isMixed ? [] : choice.filter((id) => unlocked.includes(id));
  const playing = isMixed ? unlocked : ticked;
  useEffect(() => void prefetchCategories(playing), [playing]);

  // The locked category that led to Premium is ticked as soon as it unlocks.
  const [wanted, setWanted] = useState<CategoryId | null>(null);
  if (wanted && unlocked.includes(wanted)) {
    setChoice([...ticked, wanted]);
    setWanted(null);
  }

  function press(categoryId: CategoryId) {
    if (!unlocked.includes(categoryId)) {
      setWanted(categoryId);
      return go.to('Premium', { categoryId });
    }
    setChoice(
      ticked.includes(categoryId)
        ? ticked.filter((id) => id !== categoryId)
        : [...ticked, categoryId],
    );
  }
  function stateOf(categoryId: CategoryId) {
    if (!unlocked.includes(categoryId)) return 'locked';
    return ticked.includes(categoryId) ? 'chosen' : 'idle';
  }
  function confirm() {
    void changeSettings({ lastCategories: isMixed ? choice : ticked });
    start(livesPlan(mode, playing));
  }

  return (
    <Frame
      header={<InnerHeader title={t('picker.title')} subtitle={t(`mode.${mode}`)} />}
      footer={
        <ButtonBar>
          <Button
            label={
              playing.length > 0
                ? t('picker.start', { words: t('common.words', { count: wordsIn(playing) }) })
                : t('picker.chooseOne')
            }
            disabled={playing.length === 0}
            onPress={confirm}
            style={layout.grow}
          />
        </ButtonBar>
      }
    >
      <Grid>
        <CategoryTile
          icon="shuffle"
          gradient="indigo"
          name={t('picker.mixed')}
          wordCount={wordsIn(unlocked)}
          state={isMixed ? 'chosen' : 'idle'}
          onPress={() => setChoice(isMixed ? [] : 'mixed')}
        />
        {CATEGORIES.map(({ id, wordCount }) => (
          <CategoryTile
            key={id}
            {...CATEGORY_LOOKS[id]}
            name={t(`category.${id}`)}
            wordCount={wordCount}
            state={stateOf(id)}
            onPress={() => press(id)}
          />
        ))}
      </Grid>
    </Frame>
  );
}
