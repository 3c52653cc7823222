import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { Field } from '@/components/core/Field';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { fitNote, NOTE_LIMIT, noteLength } from '@/engine/note';
import type { SavedWord } from '@/storage/dictionary';
import { saveNote } from '@/store/dictionary';

/** Saves as the player types, so that no way of leaving can lose the note. */
export function NoteEditor({ saved: { wordId, note } }: { saved: SavedWord }) {
  const t = useT();
  const length = noteLength(note);
  const isFull = length >= NOTE_LIMIT;
  return (
    <View style={layout.tightStack}>
      <Field
        multiline
        label={t('word.note')}
        placeholder={t('word.notePlaceholder')}
        value={note}
        onChangeText={(edited) => saveNote(wordId, fitNote(note, edited))}
        style={styles.input}
      />
      <Text variant="caption" color={isFull ? 'amber' : 'muted'} style={styles.counter}>
        {t(isFull ? 'word.noteFull' : 'word.noteLength', { length, limit: NOTE_LIMIT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
