import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Emblem } from '@/components/core/Emblem';
import { Frame } from '@/components/core/Frame';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { useGo } from '@/lib/navigation';
import { changeSettings } from '@/store/profile';
import { radius, space } from '@/theme';

const SLIDES = [
  { topic: 'words', icon: 'swap-horizontal', gradient: 'brand' },
  { topic: 'memory', icon: 'bulb', gradient: 'amber' },
  { topic: 'friends', icon: 'people', gradient: 'berry' },
] as const;

export function WelcomeScreen() {
  const t = useT();
  const go = useGo();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { topic, ...look } = SLIDES[index] ?? SLIDES[0];
  const isLast = index === SLIDES.length - 1;

  function finish() {
    void changeSettings({ welcomed: true });
    go.home();
  }

  return (
    <Frame background="surface">
      <Button look="quiet" label={t('welcome.skip')} onPress={finish} style={styles.skip} />
      <View aria-live="polite" style={[layout.grow, layout.centered, styles.slide]}>
        <Emblem {...look} size={140} round />
        <Text variant="title" heading={1} centered>
          {t(`welcome.${topic}`)}
        </Text>
        <Text color="muted" centered>
          {t(`welcome.${topic}Text`)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('welcome.page', { page: index + 1, total: SLIDES.length })}
        style={[layout.wrap, layout.centered, styles.dots]}
      >
        {SLIDES.map((slide) => (
          <View
            key={slide.topic}
            style={[styles.dot, slide.topic === topic && styles.currentDot]}
          />
        ))}
      </View>
      <Button
        label={t(isLast ? 'welcome.start' : 'welcome.next')}
        onPress={isLast ? finish : () => setIndex(index + 1)}
      />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  skip: { alignSelf: 'flex-end' },
  slide: { gap: space.lg, paddingHorizontal: space.sm },
  dots: { marginBottom: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.circle, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.brand },
}));
