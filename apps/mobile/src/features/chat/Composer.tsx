import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing, textStyles } from '../../theme';
import { Chip, FieldError, IconButton, PhotoPicker, Row } from '../../ui';
import { useChatDraftStore } from './drafts';
import { sendMessage } from './outbox';

const MAX_MESSAGE_CHARACTERS = 1000;
// Four lines at 200% text size, which still fit above the keyboard of a 640 dp screen.
const MAX_INPUT_HEIGHT = 202;

interface ComposerProps {
  bookingId: string;
  quickReplies: string[];
}

export function Composer({ bookingId, quickReplies }: ComposerProps): ReactElement {
  const draft = useChatDraftStore((drafts) => drafts[bookingId] ?? '');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = draft.trim();
  const isTooLong = Array.from(text).length > MAX_MESSAGE_CHARACTERS;

  const setDraft = (value: string): void => useChatDraftStore.setState({ [bookingId]: value });
  const sendDraft = (): void => {
    sendMessage(bookingId, { text });
    setDraft('');
  };
  const togglePicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  return (
    <>
      {isPickerOpen && (
        // Not in a sheet: iOS cannot dismiss a modal while the camera or gallery above it is closing.
        <PhotoPicker
          onPick={(photoUri) => {
            setIsPickerOpen(false);
            sendMessage(bookingId, { photoUri });
          }}
        />
      )}
      {!isPickerOpen && draft === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.quickReplies}
          contentContainerStyle={styles.quickReplyRow}
        >
          {quickReplies.map((reply) => (
            <Chip
              key={reply}
              label={reply}
              onPress={() => sendMessage(bookingId, { text: reply })}
            />
          ))}
        </ScrollView>
      )}
      <FieldError message={isTooLong ? 'A message can have up to 1,000 characters.' : undefined} />
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={isPickerOpen ? 'close' : 'camera-outline'}
          label="Add a photo"
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsPickerOpen(false)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          style={styles.input}
        />
        <IconButton
          variant="accent"
          icon="arrow-up"
          label="Send"
          disabled={text === '' || isTooLong}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  quickReplyRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
