import { completeMention, mentionAtCaret } from '@core/post-rules';
import { cleanText, TEXT_LIMITS, textProblem } from '@core/text';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { Chip, Field } from '@/components';
import { Avatar, CharacterCount, usePeople } from '@/features/profiles';
import { space } from '@/theme';

const SUGGESTIONS = 5;

interface Props {
  readonly text: string;
  readonly editable: boolean;
  readonly onChange: (text: string) => void;
}

/** The post's text, with its counter and with people to choose from while an `@handle` is typed. */
export function PostField({ text, editable, onChange }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  // Counted from the end, which typing leaves as it is, so it is right before any selection event arrives.
  const [afterCaret, setAfterCaret] = useState(0);
  const [placed, setPlaced] = useState<{ start: number; end: number }>();
  const caret = Math.max(text.length - afterCaret, 0);
  const typed = mentionAtCaret(text, caret);
  const people = usePeople(typed, SUGGESTIONS).items;
  const cleaned = cleanText(text);

  function mention(handle: string): void {
    const completed = completeMention(text, caret, handle);
    onChange(completed.text);
    setAfterCaret(completed.text.length - completed.caret);
    setPlaced({ start: completed.caret, end: completed.caret });
    input.current?.focus();
  }

  return (
    <>
      <Field
        ref={input}
        multiline
        autoFocus
        label="Your take"
        placeholder="What do you think? Use @ to mention."
        testID="post-input"
        editable={editable}
        aside={<CharacterCount text={cleaned} limit={TEXT_LIMITS.post} testID="post-counter" />}
        error={cleaned && textProblem(cleaned, TEXT_LIMITS.post)}
        value={text}
        selection={placed}
        onChangeText={(edited) => {
          setPlaced(undefined);
          onChange(edited);
        }}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          setPlaced(undefined);
          setAfterCaret(Math.max(text.length - selection.end, 0));
        }}
        style={styles.input}
      />
      {typed !== null && people.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.people}
          style={styles.suggestions}
        >
          {people.map((person) => (
            <Chip
              key={person.id}
              label={`@${person.handle}`}
              leading={<Avatar person={person} size={20} />}
              testID="mention-suggestion"
              onPress={() => mention(person.handle)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 220 },
  suggestions: { flexGrow: 0, marginVertical: -space.xs },
  people: { gap: space.xs },
});
