import { MAX_TEXT_LENGTH } from '@companion/rules/chat/limits';
import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { fitToText, hasMouse, oneLineAtFirst } from '../../device/desktop';
import { TYPE } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { AttachButton } from '../media/AttachButton';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { IconButton } from '../ui/IconButton';
import { ComposerStrip, LengthNote } from './ComposerNotes';
import { MentionList } from './MentionList';
import { useComposition } from './useComposition';
import { useMentioning } from './useMentioning';
import { useOpenConversation } from './viewState';

/** Runs the handler of a plain key press in a browser. Phones' keyboards report no `key` here. */
function pressKey(event, handlers) {
  // 229 is the Enter that only confirms a word in an input method, as Safari reports it.
  const isComposing = event.nativeEvent.isComposing || event.nativeEvent.keyCode === 229;
  if (!handlers[event.key] || event.shiftKey || isComposing) return;
  event.preventDefault();
  handlers[event.key]();
}

export const Composer = memo(function Composer({ conversationId, isGroup }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  const { view } = useOpenConversation();
  const inputRef = useRef(null);
  const composition = useComposition(conversationId);
  const mentioning = useMentioning({ id: conversationId, isGroup }, composition, inputRef);
  const { words, write, replyTo, editing, sendFiles } = composition;

  const trimmed = words.text.trim();
  const room = MAX_TEXT_LENGTH - [...trimmed].length;
  const canSubmit = room >= 0 && Boolean(trimmed || editing?.media);
  const subjectId = (editing ?? replyTo)?.id;

  useLayoutEffect(() => fitToText(inputRef.current), [words.text]);
  useEffect(() => {
    if (subjectId || (isWide && hasMouse)) inputRef.current.focus();
  }, [subjectId, isWide]);

  function submit() {
    if (canSubmit) composition.submit();
    inputRef.current.focus();
  }

  function cancel() {
    view.setState(editing ? { editing: null } : { replyTo: null });
  }

  const keys = {
    Enter: (isWide || hasMouse) && submit,
    Escape: subjectId && cancel,
    ArrowUp: !words.text && composition.editLast,
    ...mentioning.keys,
  };

  return (
    <View style={[styles.composer, { borderColor: colors.border }]}>
      {mentioning.people.length > 0 ? <MentionList {...mentioning} /> : null}
      {subjectId ? <ComposerStrip editing={editing} replyTo={replyTo} onCancel={cancel} /> : null}
      <LengthNote room={room} />
      <View style={[styles.row, editing && styles.withoutAttach]}>
        {editing ? null : <AttachButton onSend={sendFiles} />}
        <TextInput
          ref={inputRef}
          multiline
          {...oneLineAtFirst}
          aria-label={t('conversation.composer.label')}
          placeholder={t('conversation.composer.label')}
          placeholderTextColor={colors.quiet}
          value={words.text}
          onChangeText={(text) => write({ text })}
          onSelectionChange={mentioning.onSelectionChange}
          onKeyPress={(event) => pressKey(event, keys)}
          style={[TYPE.body, styles.input, { color: colors.text, backgroundColor: colors.field }]}
        />
        {trimmed || editing ? (
          <IconButton
            filled
            icon={editing ? 'check' : 'send'}
            tone="onPrimary"
            label={t(`conversation.composer.${editing ? 'saveEdit' : 'send'}`)}
            disabled={!canSubmit}
            onPress={submit}
            style={{ backgroundColor: colors.primary }}
          />
        ) : (
          <VoiceRecorder onRecorded={(file) => sendFiles([{ file }])} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  composer: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 6,
  },
  withoutAttach: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: 20,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
