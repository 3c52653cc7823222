import { View } from 'react-native';
import { useCramped, useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { GradientHeader, useHeaderStyles } from '@/components/core/GradientHeader';
import { Grid } from '@/components/core/Grid';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { MODE_LOOKS } from '@/components/core/looks';
import { Text } from '@/components/core/Text';
import { MasteryCard } from '@/components/home/MasteryCard';
import { PlayBanner } from '@/components/home/PlayBanner';
import { ReadTroubles } from '@/components/home/ReadTroubles';
import { StartTile } from '@/components/home/StartTile';
import { StatusChip } from '@/components/home/StatusChip';
import { dayStreak } from '@/engine/days';
import { BADGE_COUNT, wordsDue } from '@/engine/stats';
import { useToday } from '@/lib/appState';
import { useGo } from '@/lib/navigation';
import { usePremium, useStats } from '@/store/profile';

function HomeHero() {
  const t = useT();
  const go = useGo();
  const { square } = useHeaderStyles();
  const cramped = useCramped();
  const stats = useStats();
  const streak = dayStreak(stats.dayRun, useToday());
  return (
    <GradientHeader
      title="Ossia"
      subtitle="Sinonimi e contrari"
      actions={
        <View style={cramped ? layout.tightStack : layout.row}>
          <View
            accessible
            role="img"
            aria-label={t('home.streak', { count: streak })}
            style={square}
          >
            <Icon
              name={streak > 0 ? 'flame' : 'flame-outline'}
              size={20}
              color={streak > 0 ? 'flame' : 'white'}
            />
            <Text variant="strong" color="white">
              {streak}
            </Text>
          </View>
          <IconButton
            icon="settings-outline"
            color="white"
            label={t('home.settings')}
            onPress={() => go.to('Settings')}
            style={square}
          />
        </View>
      }
    >
      <MasteryCard words={stats.words} />
    </GradientHeader>
  );
}

export function HomeScreen() {
  const t = useT();
  const go = useGo();
  const today = useToday();
  const premium = usePremium();
  const { bestScores, words, lastDaily, badges } = useStats();
  const due = wordsDue(words, today);
  const daily = lastDaily?.day === today ? lastDaily : null;

  return (
    <Frame cap="deep" hero={<HomeHero />}>
      <ReadTroubles />
      <PlayBanner onPress={() => go.to('ModeSelect')} />
      <Grid>
        <StartTile
          {...MODE_LOOKS.sixty}
          title={t('home.sixty')}
          caption={
            bestScores.sixty === undefined
              ? t('home.noBest')
              : t('common.best', { score: bestScores.sixty })
          }
          onPress={() => go.toStage('Countdown', { occasion: { kind: 'solo' } })}
        />
        <StartTile
          {...MODE_LOOKS.training}
          title={t('mode.training')}
          caption={due > 0 ? t('home.due', { count: due }) : t('home.trainingHint')}
          onPress={() => go.to('Training')}
        />
        <StartTile
          icon={daily ? 'checkmark-done' : 'calendar'}
          gradient="coral"
          title={t('home.daily')}
          caption={
            daily
              ? t('home.dailyPlayed', { score: daily.marks.filter(Boolean).length })
              : t('home.dailyOpen')
          }
          onPress={() =>
            daily
              ? go.to('ShareCode', { code: daily.code })
              : go.toStage('Countdown', { occasion: { kind: 'daily', day: today } })
          }
        />
        <StartTile
          {...MODE_LOOKS.challenge}
          title={t('home.multiplayer')}
          caption={t('home.challengeFriend')}
          onPress={() => go.to('ChallengeHub')}
        />
        <StatusChip
          icon="medal"
          tone="blue"
          label={t('home.badges', { earned: Object.keys(badges).length, total: BADGE_COUNT })}
          onPress={() => go.to('Tabs', { screen: 'Badges' })}
        />
        <StatusChip
          icon="diamond"
          tone={premium ? 'green' : 'amber'}
          label={t(premium ? 'home.premiumActive' : 'home.getPremium')}
          onPress={() => go.to('Premium')}
        />
      </Grid>
    </Frame>
  );
}
