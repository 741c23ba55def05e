import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMe } from '../../stores/account';
import { useTypists } from '../../stores/chat/typing';
import { useIsWide } from '../../theme/useIsWide';
import { typingLineOf } from '../../utils/messageText';
import { ConversationAvatar } from '../chat/ConversationAvatar';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PinnedBar } from './PinnedBar';
import { subtitleOf } from './describe';

function Title({ conversation }) {
  const typists = useTypists(conversation.id);
  const isTyping = typists.length > 0;
  const subtitle = isTyping ? typingLineOf(typists, conversation) : subtitleOf(conversation);
  return (
    <Tap
      filled
      role="link"
      onPress={() => router.push(`/chats/${conversation.id}/info`)}
      style={styles.title}
    >
      <ConversationAvatar conversation={conversation} size={40} />
      <View style={styles.words}>
        <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
          {conversation.title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={isTyping ? 'link' : 'quiet'} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Tap>
  );
}

function SelectionActions({ selected, actions }) {
  const { t } = useTranslation();
  const myId = useMe().id;
  return (
    <>
      {selected.some(({ text }) => text) ? (
        <IconButton
          icon="content-copy"
          label={t('conversation.menu.copy')}
          onPress={() => actions.copy(selected)}
        />
      ) : null}
      <IconButton
        icon="share-outline"
        label={t('conversation.menu.forward')}
        onPress={() => actions.show('forward', { messages: selected })}
      />
      {selected.every(({ senderId }) => senderId === myId) ? (
        <IconButton
          icon="trash-can-outline"
          tone="error"
          label={t('conversation.menu.delete')}
          onPress={() => actions.remove(selected)}
        />
      ) : null}
    </>
  );
}

/** The props of the Header: for selecting, for searching, or the conversation's own. */
export function useHeader(conversation, { view, actions }, search) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const selected = useStore(view, (state) => state.selected);
  const under = <PinnedBar conversationId={conversation.id} />;

  if (selected.length > 0) {
    return {
      leading: (
        <IconButton
          icon="close"
          label={t('conversation.selection.end')}
          onPress={actions.endSelection}
        />
      ),
      title: t('conversation.selection.count', { count: selected.length }),
      actions: <SelectionActions selected={selected} actions={actions} />,
      under,
    };
  }
  if (search.isOpen) {
    return {
      leading: (
        <IconButton
          icon="arrow-left"
          label={t('conversation.search.close')}
          onPress={search.close}
        />
      ),
      title: (
        <SearchField
          autoFocus
          label={t('conversation.search.open')}
          value={search.text}
          onChange={search.type}
          onSubmitEditing={search.next}
          style={styles.search}
        />
      ),
    };
  }
  return {
    leading: isWide ? <View style={styles.indent} /> : undefined,
    title: <Title conversation={conversation} />,
    actions: (
      <IconButton icon="magnify" label={t('conversation.search.open')} onPress={search.open} />
    ),
    under,
  };
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48, userSelect: 'none' },
  words: { flex: 1, minWidth: 0 },
  indent: { width: 4 },
  search: { marginLeft: 0, marginRight: 8, marginVertical: 0 },
});
