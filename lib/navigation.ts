import { CommonActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Deal } from '@/engine/challenges';
import type { LivesMode } from '@/engine/modes';
import type { Occasion } from '@/engine/round';
import type { CategoryId } from '@/engine/word';

export type TabRoutes = Record<
  'Home' | 'Dictionary' | 'Stats' | 'Badges' | 'Leaderboards',
  undefined
>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Welcome: undefined;
  ModeSelect: undefined;
  CategoryPicker: { mode: LivesMode };
  Countdown: { occasion: Occasion; deal?: Deal };
  Game: undefined;
  Results: undefined;
  Answers: undefined;
  Training: undefined;
  WordDetail: { wordId: string };
  ChallengeHub: undefined;
  EnterCode: { link: string } | undefined;
  ShareCode: { code: string };
  Matches: undefined;
  Premium: { categoryId: CategoryId } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useGo() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  return {
    to: navigation.navigate,
    push: navigation.push,
    back: () => navigation.goBack(),
    home: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    /** Opens a stage of a round right above the tabs, so that going back never re-enters its set-up. */
    toStage: <Name extends 'Countdown' | 'Game' | 'Results'>(name: Name, params?: Routes[Name]) => {
      const stack = navigation.getParent() ?? navigation;
      const tabs = stack.getState().routes.slice(0, 1);
      stack.dispatch(
        CommonActions.reset({ index: 1, routes: [...tabs, { name, params }] as never }),
      );
    },
  };
}
