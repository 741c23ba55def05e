import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../theme/useColors';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { useOpenConversation } from './viewState';

function useIsAtEnd({ store, listRef }) {
  const placement = useStore(store, (state) => state.placement);
  const [isAtEnd, setAtEnd] = useState(true);

  useEffect(() => {
    const list = listRef.current;
    function update() {
      setAtEnd(list.getState().isWithinMaintainScrollAtEndThreshold);
    }
    const stops = ['isWithinMaintainScrollAtEndThreshold', 'readyToRender'].map((signal) =>
      list.getState().listen(signal, update),
    );
    return () => stops.forEach((stop) => stop());
  }, [listRef, placement]);

  return isAtEnd;
}

function FloatingButton({ count, ...props }) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { backgroundColor: colors.chatBar, borderColor: colors.border }]}>
      <IconButton tone="quiet" {...props} />
      <Badge count={count} style={styles.count} />
    </View>
  );
}

/** Over the list's corner: the way back from a quote, and the way down to the latest message. */
export function ListButtons({ unreadCount: count, hasNewer }) {
  const { t } = useTranslation();
  const { timeline } = useOpenConversation();
  const wayBack = useStore(timeline.store, ({ waysBack }) => waysBack.at(-1));
  const isAtEnd = useIsAtEnd(timeline);

  return (
    <View style={styles.corner}>
      {wayBack ? (
        <FloatingButton
          icon="arrow-u-left-bottom"
          label={t('conversation.list.wayBack')}
          onPress={() => timeline.jumpTo(wayBack)}
        />
      ) : null}
      {hasNewer || !isAtEnd ? (
        <FloatingButton
          icon="chevron-down"
          count={count}
          label={t(count ? 'conversation.list.latestUnread' : 'conversation.list.latest', {
            count,
          })}
          onPress={() => timeline.toLatest({ animated: true })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 10, bottom: 10, gap: 16 },
  count: { position: 'absolute', top: -12, alignSelf: 'center', pointerEvents: 'none' },
  disc: { borderRadius: 23, borderWidth: 1 },
});
