import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { FigureCard } from '@/components/core/FigureCard';
import { Grid } from '@/components/core/Grid';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { scoreToBeat, type RoundRecord } from '@/engine/round';
import { accuracyPercent } from '@/engine/stats';

export function ResultFigures({ round }: { round: RoundRecord }) {
  const t = useT();
  const target = scoreToBeat(round);
  return (
    <View style={layout.stack}>
      <Grid columns={target === null ? 2 : 3}>
        <FigureCard icon="star" tone="amber" figure={round.score} caption={t('results.score')} />
        {target !== null && (
          <FigureCard icon="flag" tone="berry" figure={target} caption={t('results.toBeat')} />
        )}
        <FigureCard
          icon="locate"
          tone="blue"
          figure={accuracyPercent(round.correct, round.answers.length)}
          caption={t('results.accuracy')}
        />
      </Grid>
      <Grid columns={3}>
        <FigureCard {...markLook(true)} figure={round.correct} caption={t('results.correct')} />
        <FigureCard {...markLook(false)} figure={round.wrong} caption={t('results.wrong')} />
        <FigureCard
          icon="flame"
          tone="amber"
          figure={round.bestStreak}
          caption={t('results.bestStreak')}
        />
      </Grid>
    </View>
  );
}
