import { LegendList } from '@legendapp/list/react-native';
import { startTransition, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { hasMouse } from '../../device/desktop';
import { useHeldWhileCovered } from '../../hooks/useHeldWhileCovered';
import { useMe } from '../../stores/account';
import { useQueued } from '../../stores/chat/outbox';
import { loadNewer, loadOlder } from '../../stores/chat/threads';
import { useIsWide } from '../../theme/useIsWide';
import { FloatingDay } from './FloatingDay';
import { ListButtons } from './ListButtons';
import { DayPill, SystemLine, UnreadDivider } from './Markers';
import { BubbleRow } from './BubbleRow';
import { PagingEdge } from './PagingEdge';
import { SwipeArea } from './SwipeToReply';
import { WallpaperNote } from './WallpaperNote';
import { UNREAD_KEY, buildRows } from './rows';
import { SEEN, useReading } from './useReading';
import { useOpenConversation } from './viewState';

const FOLLOW_THE_END = { animated: false };
const SCREENS_AHEAD = 1.5;
const HEADER_AND_COMPOSER = 114;
const OFF_SCREEN_MARGIN = 250;

function keyOfRow(row) {
  return row.key;
}

/** Guessed before layout, so that the first frame draws no rows that the bars would cover. */
function likelySize() {
  const { width, height } = Dimensions.get('window');
  return { width, height: height - HEADER_AND_COMPOSER };
}

function startOf(rows, { seq, unread }) {
  const index = rows.findIndex((row) =>
    seq ? row.message?.seq >= seq : unread && row.key === UNREAD_KEY,
  );
  if (index < 0) return { initialScrollAtEnd: true };
  const position = seq
    ? { viewPosition: 0.4, viewPositionFallback: 'start' }
    : { viewPosition: 0, viewOffset: 48 };
  return { initialScrollIndex: { index, ...position } };
}

function useRows({ id, othersReadSeq }, { messages, hasOlder, hasNewer }) {
  const unread = useStore(useOpenConversation().timeline.store, (state) => state.unread);
  const queued = useQueued(id);
  const myId = useMe().id;
  const [edges] = useState(() => new WeakSet());
  return useMemo(() => {
    const shown = hasNewer ? messages : [...messages, ...queued];
    return buildRows(shown, { myId, hasOlder, othersReadSeq, unread, edges });
  }, [messages, queued, myId, hasOlder, hasNewer, othersReadSeq, unread, edges]);
}

function useRowRenderer(isGroup) {
  return useCallback(
    ({ item: { type, key: _key, ...row } }) => {
      if (type === 'day') return <DayPill time={row.time} />;
      if (type === 'unread') return <UnreadDivider />;
      if (type === 'system') return <SystemLine message={row.message} />;
      return <BubbleRow {...row} isGroup={isGroup} />;
    },
    [isGroup],
  );
}

export function MessageList({ conversation, thread, placement }) {
  const { t } = useTranslation();
  const { timeline } = useOpenConversation();
  const isWide = useIsWide();
  const { id } = conversation;
  const { hasOlder, hasNewer } = thread;
  const rows = useRows(conversation, thread);
  const renderRow = useRowRenderer(conversation.type === 'group');
  const noteSeen = useReading(conversation, thread);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- only a new placement moves the start
  const start = useMemo(() => startOf(rows, placement), [placement]);
  // A render late, or the last page to load would be taken for new messages and scrolled past.
  const hadNewer = useDeferredValue(hasNewer);
  // Rows beyond the screen wait until the ones on it have been shown.
  const [drawDistance, setDrawDistance] = useState(0);
  const floatingDay = useRef(null);
  const browsed = useRef(null);

  function noteBrowsing() {
    browsed.current = placement;
    timeline.takeOver();
  }

  function nameTheDay({ item }) {
    const isBrowsing = browsed.current === placement;
    if (isBrowsing && !timeline.listRef.current.getState().isFollowingEnd)
      floatingDay.current.show(item);
  }

  function edge(load) {
    return <PagingEdge hasFailed={Boolean(thread.error)} onRetry={() => load(id)} />;
  }

  return useHeldWhileCovered(
    <View role="region" aria-label={t('conversation.list.label')} style={styles.fill}>
      <SwipeArea enabled={!isWide || !hasMouse}>
        <LegendList
          key={placement.key}
          ref={timeline.listRef}
          data={rows}
          keyExtractor={keyOfRow}
          itemsAreEqual={shallow}
          renderItem={renderRow}
          extraData={renderRow}
          recycleItems={false}
          showImmediately
          estimatedItemSize={64}
          drawDistance={drawDistance}
          onLoad={() => startTransition(() => setDrawDistance(OFF_SCREEN_MARGIN))}
          estimatedListSize={likelySize()}
          {...start}
          alignItemsAtEnd
          maintainVisibleContentPosition
          maintainScrollAtEnd={!hasNewer && !hadNewer && FOLLOW_THE_END}
          onStartReached={() => hasOlder && loadOlder(id)}
          onStartReachedThreshold={SCREENS_AHEAD}
          onEndReached={() => hasNewer && loadNewer(id)}
          onEndReachedThreshold={SCREENS_AHEAD}
          viewabilityConfig={SEEN}
          onViewableItemsChanged={noteSeen}
          onUserScroll={noteBrowsing}
          onFirstVisibleItemChanged={nameTheDay}
          ListHeaderComponent={hasOlder ? edge(loadOlder) : null}
          ListFooterComponent={hasNewer ? edge(loadNewer) : null}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        />
      </SwipeArea>
      {rows.length === 0 ? (
        <View style={[StyleSheet.absoluteFill, styles.empty]}>
          <WallpaperNote text={t('conversation.empty')} />
        </View>
      ) : null}
      <FloatingDay ref={floatingDay} />
      <ListButtons unreadCount={conversation.unreadCount} hasNewer={hasNewer} />
    </View>,
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: 8 },
  empty: { justifyContent: 'center' },
});
