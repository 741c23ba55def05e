import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useHeldWhileCovered } from '../../hooks/useHeldWhileCovered';
import { useConnection } from '../../live/connection';
import { idsToPrefetch } from '../../stores/chat/prefetch';
import { isUnread } from '../../stores/chat/summary';
import { prefetchThreads } from '../../stores/chat/threads';
import { useColors } from '../../theme/useColors';
import { Header } from '../layout/Header';
import { Badge } from '../ui/Badge';
import { Chips } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow, ROW_HEIGHT } from './ConversationRow';
import { SearchResults } from './SearchResults';
import { StrandedMessage } from './StrandedMessage';
import { useListedConversations } from './useListedConversations';

const FILTERS = {
  all: () => true,
  unread: isUnread,
  direct: ({ type }) => type === 'direct',
  group: ({ type }) => type === 'group',
};

function startOne() {
  router.push('/chats/new');
}

// Under an open chat a browser measures each row as zero, and the list would then draw all of them.
function heightOfRow() {
  return ROW_HEIGHT;
}

function usePrefetch(conversations) {
  const isOnline = useConnection(({ status }) => status === 'online');
  const key = idsToPrefetch(conversations).sort().join();
  useEffect(() => {
    if (isOnline && key) prefetchThreads(key.split(','));
  }, [key, isOnline]);
}

function ArchiveRow({ archived, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="archive-outline"
      title={t('chat.list.archived')}
      trailing={<Badge muted count={archived.filter(isUnread).length} />}
      onPress={onPress}
      style={styles.archive}
    />
  );
}

/** The chats list with its header. Beside an open conversation, give it that one's `selectedId`. */
export function ConversationsPane({ selectedId }) {
  const { t } = useTranslation();
  const list = useListedConversations();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState('all');
  const [isInArchive, setInArchive] = useState(false);
  const [menuId, setMenuId] = useState(null);

  const all = list.data?.items ?? [];
  const archived = all.filter((conversation) => conversation.archived);
  const current = all.filter((conversation) => !conversation.archived);
  const inMenu = all.find(({ id }) => id === menuId);
  const isSearching = text.trim() !== '';
  usePrefetch(all);

  const isBeside = Boolean(selectedId);
  const open = useCallback(
    (id, seq) => {
      if (isBeside) router.setParams({ id, seq });
      else router.push(`/chats/${id}${seq ? `?seq=${seq}` : ''}`);
    },
    [isBeside],
  );
  const renderConversation = useCallback(
    (conversation) => (
      <ConversationRow
        conversation={conversation}
        isSelected={conversation.id === selectedId}
        onOpen={open}
        onMenu={setMenuId}
      />
    ),
    [selectedId, open],
  );

  const tools = (
    <>
      <SearchField
        label={t('chat.list.search')}
        value={text}
        onChange={setText}
        style={styles.search}
      />
      {isSearching ? null : (
        <Chips
          scroll
          label={t('chat.list.filter')}
          options={Object.keys(FILTERS).map((value) => ({
            value,
            label: t(`chat.list.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          style={styles.filters}
        />
      )}
    </>
  );
  const header = isInArchive
    ? {
        title: t('chat.list.archived'),
        leading: (
          <IconButton
            icon="arrow-left"
            label={t('actions.back')}
            onPress={() => setInArchive(false)}
          />
        ),
      }
    : {
        title: t('destinations.chats.name'),
        leading: isBeside ? <View style={styles.indent} /> : undefined,
        actions: (
          <IconButton icon="square-edit-outline" label={t('chat.new.chat')} onPress={startOne} />
        ),
        under: tools,
      };
  const showsArchiveRow = !isInArchive && filter === 'all' && archived.length > 0;

  return useHeldWhileCovered(
    <View style={[styles.pane, { backgroundColor: useColors().chatBar }]}>
      <Header tone="chatBar" showsOffline={!isBeside} {...header} />
      <StrandedMessage />
      {isSearching ? (
        <SearchResults
          text={text}
          conversations={all}
          renderConversation={renderConversation}
          onOpen={open}
        />
      ) : (
        <QueryList
          query={list}
          items={isInArchive ? archived : current.filter(FILTERS[filter])}
          header={
            showsArchiveRow && <ArchiveRow archived={archived} onPress={() => setInArchive(true)} />
          }
          hint={{
            icon: isInArchive ? 'archive-outline' : 'forum-outline',
            message: t(`chat.list.empty.${isInArchive ? 'archived' : filter}`),
            action: !isInArchive &&
              filter !== 'unread' && { label: t('chat.list.startOne'), onPress: startOne },
          }}
          renderItem={renderConversation}
          getFixedItemSize={hasLargeText ? undefined : heightOfRow}
        />
      )}
      {inMenu ? <ConversationMenu conversation={inMenu} onClose={() => setMenuId(null)} /> : null}
    </View>,
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  indent: { width: 8 },
  search: { marginTop: 4, marginBottom: 2 },
  filters: { paddingHorizontal: 12, paddingBottom: 2 },
  archive: { gap: 26, paddingLeft: 26, paddingRight: 12 },
});
