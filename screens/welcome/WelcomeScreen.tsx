import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles, useAppearance, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Emblem } from '@/components/core/Emblem';
import { Frame } from '@/components/core/Frame';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { useGo, type ScreenProps } from '@/lib/navigation';
import { changeSettings } from '@/store/profile';
import { radius, space } from '@/theme';

const SLIDES = [
  { topic: 'words', icon: 'swap-horizontal', gradient: 'brand' },
  { topic: 'memory', icon: 'bulb', gradient: 'amber' },
  { topic: 'friends', icon: 'people', gradient: 'berry' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const t = useT();
  const go = useGo();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const pagerRef = useRef<ScrollView>(null);
  const pageWidth = useAppearance().columnWidth - 2 * space.gutter;
  const isLast = index === SLIDES.length - 1;

  // Covers every way of leaving, including Android's back button.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void changeSettings({ welcomed: true })),
    [navigation],
  );

  function showNextSlide() {
    setIndex(index + 1);
    pagerRef.current?.scrollTo({ x: (index + 1) * pageWidth, animated: false });
  }

  return (
    <Frame background="surface">
      <Button look="quiet" label={t('welcome.skip')} onPress={go.home} style={styles.skip} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        aria-live="polite"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {SLIDES.map(({ topic, ...look }, slideIndex) => (
          <View
            key={topic}
            aria-hidden={slideIndex !== index}
            style={[layout.centered, styles.slide, { width: pageWidth }]}
          >
            <Emblem {...look} size={140} round />
            <Text variant="title" heading={1} centered>
              {t(`welcome.${topic}`)}
            </Text>
            <Text color="muted" centered>
              {t(`welcome.${topic}Text`)}
            </Text>
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('welcome.page', { page: index + 1, total: SLIDES.length })}
        style={[layout.wrap, layout.centered, styles.dots]}
      >
        {SLIDES.map((slide, slideIndex) => (
          <View key={slide.topic} style={[styles.dot, slideIndex === index && styles.currentDot]} />
        ))}
      </View>
      <Button
        label={t(isLast ? 'welcome.start' : 'welcome.next')}
        onPress={isLast ? go.home : showNextSlide}
      />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  skip: { alignSelf: 'flex-end' },
  pages: { alignItems: 'center' },
  slide: { gap: space.lg, paddingHorizontal: space.sm },
  dots: { marginBottom: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.circle, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.brand },
}));
