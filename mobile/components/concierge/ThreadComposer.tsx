import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { fieldBox, FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { threadWords } from '@/constants/conciergeJourneyWords';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { typeScale } from '@/constants/typeScale';
import { useThreadDraft } from '@/hooks/concierge/useThreadDraft';

const MAX_LINES = 5;
const LINE_LENGTH = 32;

/** A phone's text box grows by itself, and a browser's must be told. */
const linesFor = (text: string): number | undefined =>
  Platform.OS === 'web'
    ? Math.min(
        MAX_LINES,
        text.split('\n').reduce((sum, line) => sum + 1 + Math.floor(line.length / LINE_LENGTH), 0),
      )
    : undefined;

export function ThreadComposer({ requestId }: { requestId: string }): ReactElement {
  const { text, setText, send, busy, failure } = useThreadDraft(requestId);
  return (
    <>
      <FieldError message={failure} />
      <Row align="flex-end">
        <TextInput
          multiline
          numberOfLines={linesFor(text)}
          aria-label={threadWords.field}
          placeholder={threadWords.placeholder}
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          style={[fieldBox.rest, styles.input]}
        />
        <IconButton
          icon="send"
          variant="gold"
          label={threadWords.send}
          disabled={busy || !text.trim()}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: 140,
    paddingTop: space.sm + 2,
    paddingBottom: space.sm + 2,
    borderRadius: corners.sheet,
    color: palette.ink,
  },
});
