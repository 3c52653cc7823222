import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { FigureCard } from '@/components/core/FigureCard';
import { ButtonBar, Frame } from '@/components/core/Frame';
import { Grid } from '@/components/core/Grid';
import { InnerHeader } from '@/components/core/InnerHeader';
import { layout } from '@/components/core/layout';
import { Notice } from '@/components/core/Notice';
import { Section } from '@/components/core/Section';
import { useStart } from '@/components/play/useStart';
import { AccuracyRow } from '@/components/stats/AccuracyRow';
import { wordsDue } from '@/engine/stats';
import { TRAINING_LENGTH, weakestCategories } from '@/engine/training';
import { useToday } from '@/lib/appState';
import { useUnlocked } from '@/store/access';
import { trainingPlan } from '@/store/plans';
import { useStats } from '@/store/profile';

export function TrainingScreen() {
  const t = useT();
  const start = useStart();
  const stats = useStats();
  const due = wordsDue(stats.words, useToday());
  const weakest = weakestCategories(stats, useUnlocked());
  return (
    <Frame
      header={<InnerHeader title={t('mode.training')} subtitle={t('home.trainingHint')} />}
      footer={
        <ButtonBar>
          <Button
            icon="play"
            label={t('training.start')}
            onPress={() => start(trainingPlan())}
            style={layout.grow}
          />
        </ButtonBar>
      }
    >
      <Grid>
        <FigureCard
          icon="help-circle"
          tone="berry"
          figure={TRAINING_LENGTH}
          caption={t('training.questions')}
        />
        <FigureCard icon="alarm" tone="amber" figure={due} caption={t('training.due')} />
      </Grid>
      <Section title={t('training.weakest')}>
        <Card>
          {weakest.map(({ categoryId }) => (
            <AccuracyRow key={categoryId} categoryId={categoryId} />
          ))}
        </Card>
      </Section>
      <Notice
        icon="bulb"
        message={t(stats.words.seen === 0 ? 'training.firstTime' : 'training.how')}
      />
    </Frame>
  );
}
