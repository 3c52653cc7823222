import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { Gradient } from '@/components/core/Gradient';
import { InnerHeader } from '@/components/core/InnerHeader';
import { layout } from '@/components/core/layout';
import { Notice } from '@/components/core/Notice';
import { Pop } from '@/components/core/Pop';
import { Text } from '@/components/core/Text';
import { useStart } from '@/components/play/useStart';
import { isReplayedCode, scoreToBeat } from '@/engine/round';
import { watchPresence } from '@/lib/appState';
import type { ScreenProps } from '@/lib/navigation';
import { timedPlan } from '@/store/plans';
import { cue } from '@/store/sound';
import { radius, space } from '@/theme';

const BEAT_MS = 750;
const TITLES = {
  solo: 'home.sixty',
  daily: 'home.daily',
  created: 'mode.challenge',
  received: 'mode.challenge',
  match: 'matches.title',
} as const;

export function CountdownScreen({ route }: ScreenProps<'Countdown'>) {
  const { occasion, deal } = route.params;
  const t = useT();
  const start = useStart();
  const [plan] = useState(() => timedPlan(occasion, deal));
  const [count, setCount] = useState(3);
  const [isPresent, setPresent] = useState(true);
  const isWatched = useIsFocused() && isPresent;
  const target = scoreToBeat(plan);

  useEffect(() => watchPresence(setPresent), []);
  const beat = useEffectEvent(() => (count > 1 ? setCount(count - 1) : start(plan)));
  useEffect(() => {
    if (!isWatched) return;
    cue('tick');
    const timer = setTimeout(() => beat(), BEAT_MS);
    return () => clearTimeout(timer);
  }, [count, isWatched]);

  return (
    <Frame background="surface" header={<InnerHeader title={t(TITLES[occasion.kind])} />}>
      <View style={[layout.grow, layout.centered, styles.stage]}>
        <Pop key={count}>
          <Gradient name="gold" style={[layout.centered, styles.disc]}>
            <Text variant="hero" color="night">
              {count}
            </Text>
          </Gradient>
        </Pop>
        <Text variant="figure" centered>
          {target === null ? t('countdown.ready') : t('countdown.toBeat', { score: target })}
        </Text>
        <Text color="muted" centered>
          {t('countdown.hint')}
        </Text>
      </View>
      {isReplayedCode(plan) && (
        <Notice
          tone="amber"
          icon="refresh"
          title={t('challenge.replay')}
          message={t('challenge.replayHint')}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.gutter },
  disc: { width: 140, height: 140, marginBottom: space.sm, borderRadius: radius.circle },
});
