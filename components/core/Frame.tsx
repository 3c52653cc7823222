import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type ColorName } from '@/theme';
import { themedStyles, useAppearance, useColors } from './appearance';
import { Gradient } from './Gradient';
import type { Cap } from './GradientHeader';
import { layout } from './layout';

interface Props {
  /** Stays at the top. */
  header?: ReactNode;
  /** A gradient header. It scrolls away, so that large text keeps its room. */
  hero?: ReactNode;
  /** The gradient that goes on behind the status bar. */
  cap?: Cap;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  background?: ColorName;
  /** For children that are a list, and scroll by themselves. */
  holdsList?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function FocusedStatusBar({ cap }: { cap?: Cap }) {
  const { theme } = useAppearance();
  const onDark = cap ? cap === 'deep' : theme.scheme === 'dark';
  return useIsFocused() && <StatusBar style={onDark ? 'light' : 'dark'} />;
}

/** Every screen's frame: safe areas, scrolling and the keyboard. */
export function Frame({
  header,
  hero,
  cap,
  footer,
  footerColor = 'surface',
  background = 'page',
  holdsList,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = {
    height: isAboveTabs ? 0 : insets.bottom,
    backgroundColor: colors[footer ? footerColor : background],
  };

  return (
    <View role="main" style={[layout.fill, { backgroundColor: colors[background] }]}>
      <FocusedStatusBar cap={cap} />
      {/* Android draws edge to edge and no longer resizes for the keyboard, so it needs this too. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {insets.top > 0 && (
          <View
            style={{ height: insets.top, backgroundColor: colors[header ? 'surface' : background] }}
          >
            {cap && <Gradient name={cap} direction="across" style={layout.fill} />}
          </View>
        )}
        {header}
        {holdsList ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.grow}
          >
            {hero}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        )}
        {footer}
      </KeyboardAvoidingView>
      <View style={homeBar} />
    </View>
  );
}

/** The usual footer: buttons side by side where they fit. */
export function ButtonBar({ children }: { children: ReactNode }) {
  return <View style={[layout.wrap, useStyles().bar]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter },
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
