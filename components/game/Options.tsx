import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Icon } from '@/components/core/Icon';
import { layout } from '@/components/core/layout';
import { markLook } from '@/components/core/looks';
import { Tappable } from '@/components/core/Tappable';
import { TapShield } from '@/components/core/TapShield';
import { Text } from '@/components/core/Text';
import type { Question } from '@/engine/question';
import { DOUBLE_TAP_MS } from '@/engine/roundReducer';
import { IN_ITALIAN } from '@/lib/accessibility';
import { useFeedbackAnswer } from '@/store/round';
import { radius, space } from '@/theme';

const TEXT_COLORS = { open: 'ink', right: 'onAction', wrong: 'onAction', passed: 'muted' } as const;
type OptionState = keyof typeof TEXT_COLORS;

interface RowProps {
  option: string;
  state: OptionState;
  onChoose: (option: string) => void;
}

function OptionRow({ option, state, onChoose }: RowProps) {
  const t = useT();
  const styles = useStyles();
  const isMarked = state === 'right' || state === 'wrong';
  return (
    <Tappable
      {...IN_ITALIAN}
      label={isMarked ? t(`game.option.${state}`, { option }) : option}
      disabled={state !== 'open'}
      onPress={() => onChoose(option)}
      style={[layout.tightRow, styles.row, styles[state]]}
    >
      <Text
        variant="heading"
        weight="medium"
        color={TEXT_COLORS[state]}
        fitBeside={96}
        style={layout.fill}
      >
        {option}
      </Text>
      {isMarked && <Icon name={markLook(state === 'right').icon} size={24} color="onAction" />}
    </Tappable>
  );
}

interface Props {
  question: Question;
  onChoose: (option: string) => void;
}

/** Key it by question, so that a finger held down on one question cannot answer the next. */
export function Options({ question, onChoose }: Props) {
  const answer = useFeedbackAnswer();
  // The unmarked options fade one render later, so that they do not delay the feedback.
  const shouldFade = useDeferredValue(answer !== undefined);
  const getOptionState = (option: string): OptionState => {
    if (!answer) return 'open';
    if (option === question.answer) return 'right';
    if (option === answer.given) return 'wrong';
    return shouldFade ? 'passed' : 'open';
  };
  return (
    <View role="group" aria-label={useT()('game.options')} style={layout.stack}>
      {question.options.map((option) => (
        <OptionRow
          key={option}
          option={option}
          state={getOptionState(option)}
          onChoose={onChoose}
        />
      ))}
      <TapShield ms={DOUBLE_TAP_MS} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: space.gutter,
    borderRadius: radius.tile,
    borderWidth: 2,
  },
  open: { borderColor: colors.border, backgroundColor: colors.surface },
  right: { borderColor: colors.action, backgroundColor: colors.action },
  wrong: { borderColor: colors.danger, backgroundColor: colors.danger },
  passed: { borderColor: colors.well, backgroundColor: colors.well },
}));
