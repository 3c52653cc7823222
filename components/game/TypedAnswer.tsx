import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Field, VERBATIM } from '@/components/core/Field';
import { layout } from '@/components/core/layout';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { matchAnswer } from '@/engine/matching';
import { DOUBLE_TAP_MS, LONGEST_ANSWER } from '@/engine/roundReducer';
import { IN_ITALIAN } from '@/lib/accessibility';
import { radius, space } from '@/theme';

const ACCENTED_VOWELS = ['à', 'è', 'é', 'ì', 'ò', 'ù'];

interface Props {
  questionNumber: number;
  answered: boolean;
  onSubmit: (typed: string) => void;
  onContinue: () => void;
}

/** One field serves the whole round and stays editable, since either change would drop the keyboard. */
export function TypedAnswer({ questionNumber, answered, onSubmit, onContinue }: Props) {
  const t = useT();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const submitTimestamp = useRef(0);
  const [draft, setDraft] = useState({ questionNumber, text: '', refused: false });
  const [selection, setSelection] = useState<{ start: number; end: number } | null>(null);
  const { text, refused } =
    draft.questionNumber === questionNumber ? draft : { text: '', refused: false };
  useEffect(() => input.current?.focus(), [questionNumber]);

  function type(typed: string) {
    if (answered) return;
    setDraft({ questionNumber, text: typed, refused: false });
    setSelection(null);
  }
  function insert(vowel: string) {
    const { start, end } = selection ?? { start: text.length, end: text.length };
    type(text.slice(0, start) + vowel + text.slice(end));
    input.current?.focus();
  }
  function handleSubmit() {
    if (answered) {
      // A repeated Enter must not dismiss the feedback before it can be read.
      if (performance.now() - submitTimestamp.current >= DOUBLE_TAP_MS) onContinue();
    } else if (matchAnswer(text, []).verdict === 'empty') {
      setDraft({ questionNumber, text, refused: true });
    } else {
      submitTimestamp.current = performance.now();
      onSubmit(text);
    }
    input.current?.focus();
  }

  return (
    <View style={styles.panel}>
      <View style={styles.line}>
        <View style={layout.fill}>
          <Field
            {...VERBATIM}
            {...IN_ITALIAN}
            ref={input}
            autoFocus
            hideLabel
            label={t('game.yourAnswer')}
            placeholder={t('game.typeHere')}
            value={text}
            error={refused && !answered ? t('game.emptyAnswer') : null}
            maxLength={LONGEST_ANSWER}
            enterKeyHint="go"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={type}
            onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
            onSubmitEditing={handleSubmit}
          />
        </View>
        <Button label={t('game.submit')} disabled={answered} onPress={handleSubmit} />
      </View>
      {!answered && (
        <View style={layout.tightRow}>
          {ACCENTED_VOWELS.map((vowel) => (
            <Tappable
              key={vowel}
              label={t('game.typeLetter', { letter: vowel })}
              onPress={() => insert(vowel)}
              style={[layout.centered, styles.key]}
            >
              <Text variant="heading" weight="medium">
                {vowel}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  key: { flex: 1, borderRadius: radius.field, backgroundColor: colors.well },
}));
