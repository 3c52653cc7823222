import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { useMeterStyles } from '@/components/core/Meter';
import { Text } from '@/components/core/Text';
import { MODES } from '@/engine/modes';
import { timeLeft, type Round } from '@/engine/round';
import { useReducedMotion } from '@/lib/accessibility';
import { HAS_NATIVE_ANIMATION } from '@/lib/display';
import { cue } from '@/store/sound';

const LAST_SECONDS = 5;

function useSecondsLeft(round: Round) {
  const [tickedAt, setTickedAt] = useState(0);
  const { runningSince } = round;
  useEffect(() => {
    if (runningSince === null) return;
    const untilNextSecond = timeLeft(round, performance.now()) % 1000 || 1000;
    const timer = setTimeout(() => setTickedAt(performance.now()), Math.ceil(untilNextSecond));
    return () => clearTimeout(timer);
  }, [round, runningSince, tickedAt]);
  return Math.ceil(timeLeft(round, Math.max(tickedAt, runningSince ?? 0)) / 1000);
}

/** Keeps its own time, so that the question around it never re-renders for a tick. */
export function Timer({ round }: { round: Round }) {
  const t = useT();
  const styles = useStyles();
  const meter = useMeterStyles();
  const still = useReducedMotion();
  const seconds = useSecondsLeft(round);
  const allowed = MODES[round.mode].seconds;
  const isUrgent = seconds <= LAST_SECONDS;
  const [share] = useState(() => new Animated.Value(seconds / allowed));

  useEffect(() => {
    const duration = timeLeft(round, performance.now());
    share.setValue(duration / (allowed * 1000));
    if (round.runningSince === null || still) return;
    const drain = Animated.timing(share, {
      toValue: 0,
      duration,
      easing: Easing.linear,
      useNativeDriver: HAS_NATIVE_ANIMATION,
    });
    drain.start();
    return () => drain.stop();
  }, [round, allowed, share, still]);

  useEffect(() => {
    if (isUrgent && seconds > 0) cue('tick');
  }, [isUrgent, seconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('game.secondsLeft', { count: seconds })}
      style={[layout.row, layout.fill]}
    >
      <View style={[meter.track, layout.fill]}>
        <Animated.View
          style={[
            styles.bar,
            isUrgent && styles.urgent,
            { transform: [{ scaleX: still ? seconds / allowed : share }] },
          ]}
        />
      </View>
      <Text variant="label" color={isUrgent ? 'red' : 'muted'} style={styles.seconds}>
        {t('common.seconds', { seconds })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: '100%', backgroundColor: colors.brand, transformOrigin: 'left' },
  urgent: { backgroundColor: colors.heart },
  seconds: { minWidth: 34, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
