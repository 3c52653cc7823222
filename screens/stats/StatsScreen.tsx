import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Deferred } from '@/components/core/Deferred';
import { EmptyState } from '@/components/core/EmptyState';
import { FigureCard } from '@/components/core/FigureCard';
import { Frame } from '@/components/core/Frame';
import { GradientHeader } from '@/components/core/GradientHeader';
import { Grid } from '@/components/core/Grid';
import { Section } from '@/components/core/Section';
import { AccuracyRow } from '@/components/stats/AccuracyRow';
import { ActivityChart } from '@/components/stats/ActivityChart';
import { ModeRow } from '@/components/stats/ModeRow';
import { dayStreak } from '@/engine/days';
import { MODE_IDS } from '@/engine/modes';
import {
  accuracyPercent,
  totalAnswers,
  totalCorrect,
  totalRounds,
  type Stats,
} from '@/engine/stats';
import { CATEGORY_IDS } from '@/engine/word';
import { useToday } from '@/lib/appState';
import { useGo } from '@/lib/navigation';
import { useUnlocked } from '@/store/access';
import { useDeferredStats } from '@/store/profile';

function Figures({ stats }: { stats: Stats }) {
  const t = useT();
  const streak = dayStreak(stats.dayRun, useToday());
  const unlocked = useUnlocked();
  const { seen, mastered } = stats.words;
  return (
    <>
      <Grid columns={3}>
        <FigureCard
          icon="checkmark-circle"
          tone="green"
          figure={totalCorrect(stats)}
          caption={t('stats.correct')}
        />
        <FigureCard
          icon="locate"
          tone="blue"
          figure={accuracyPercent(totalCorrect(stats), totalAnswers(stats))}
          caption={t('results.accuracy')}
        />
        <FigureCard icon="flame" tone="amber" figure={streak} caption={t('stats.streak')} />
      </Grid>
      <Section title={t('stats.fortnight')}>
        <ActivityChart />
      </Section>
      <Section title={t('stats.words')}>
        <Grid columns={3}>
          <FigureCard icon="eye" tone="blue" figure={seen} caption={t('stats.seen')} />
          <FigureCard
            icon="school"
            tone="berry"
            figure={seen - mastered}
            caption={t('stats.learning')}
          />
          <FigureCard icon="ribbon" tone="amber" figure={mastered} caption={t('stats.mastered')} />
        </Grid>
      </Section>
      <Deferred>
        <Section title={t('stats.byCategory')}>
          <Card>
            {CATEGORY_IDS.filter((id) => unlocked.includes(id) || id in stats.categories).map(
              (id) => (
                <AccuracyRow key={id} categoryId={id} />
              ),
            )}
          </Card>
        </Section>
        <Section title={t('stats.byMode')}>
          <Card>
            {MODE_IDS.map((mode) => (
              <ModeRow key={mode} mode={mode} />
            ))}
          </Card>
        </Section>
      </Deferred>
    </>
  );
}

export function StatsScreen() {
  const t = useT();
  const go = useGo();
  const stats = useDeferredStats();
  const count = totalRounds(stats);
  return (
    <Frame
      cap="deep"
      hero={
        <GradientHeader
          title={t('tabs.Stats')}
          subtitle={t('stats.rounds', { count })}
          icon="stats-chart-outline"
        />
      }
    >
      {count > 0 ? (
        <Figures stats={stats} />
      ) : (
        <EmptyState icon="stats-chart" title={t('stats.empty')} hint={t('stats.emptyHint')}>
          <Button icon="play" label={t('home.play')} onPress={() => go.to('ModeSelect')} />
        </EmptyState>
      )}
    </Frame>
  );
}
