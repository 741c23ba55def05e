import { linkTo } from '@companion/rules/chat/messages';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { pinsQuery, sharedMediaQuery } from '../../stores/chat/queries';
import { viewMedia } from '../../stores/media';
import { previewOf } from '../../utils/messageText';
import { MediaTile } from '../media/MediaTile';
import { KIND_ICONS } from '../media/kinds';
import { MessageRow } from './MessageRow';

const COLUMNS = 3;
const GAP = 2;

function inRows(messages) {
  return Array.from({ length: Math.ceil(messages.length / COLUMNS) }, (_, row) => {
    const tiles = messages.slice(row * COLUMNS, (row + 1) * COLUMNS);
    return { id: tiles.map(({ id }) => id).join(), tiles };
  });
}

function TileRow({ tiles, onPress }) {
  const [width, setWidth] = useState(0);
  const size = (width - GAP * (COLUMNS - 1)) / COLUMNS;
  return (
    <View style={styles.tiles} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tiles.map((message) =>
        size > 0 ? (
          <MediaTile
            key={message.id}
            media={message.media}
            size={size}
            style={styles.tile}
            onPress={() => onPress(message)}
          />
        ) : null,
      )}
    </View>
  );
}

/** A tab of shared files or pins, as `{ query, items, hint, renderItem }`. */
export function useMessagesTab({ id }, tab, { enabled }) {
  const { t } = useTranslation();
  const [source, params] =
    tab === 'pinned' ? [pinsQuery, { id }] : [sharedMediaQuery, { id, shelf: tab }];
  const query = useQuery(source, params, { enabled });
  const messages = query.data?.items ?? [];

  function view(message) {
    const slides = messages.map(({ media, text }) => ({ media, caption: text }));
    viewMedia(slides, messages.indexOf(message));
  }

  function renderItem(item) {
    if (item.tiles) return <TileRow tiles={item.tiles} onPress={view} />;
    return (
      <MessageRow
        message={item}
        icon={KIND_ICONS[item.kind] ?? 'pin-outline'}
        title={tab === 'document' ? item.media.name : previewOf(item)}
        detail={item.sender.name}
        onPress={() => router.dismissTo(linkTo(item))}
      />
    );
  }

  const items = tab === 'visual' ? inRows(messages) : messages;
  return { query, items, renderItem, hint: enabled && { message: t(`chat.info.empty.${tab}`) } };
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: GAP, marginTop: GAP, aspectRatio: COLUMNS },
  tile: { borderRadius: 0 },
});
