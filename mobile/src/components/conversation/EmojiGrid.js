import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasMouse } from '../../device/desktop';
import { Chips } from '../ui/Chips';
import { Hint } from '../ui/Hint';
import { SearchField } from '../ui/SearchField';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { EMOJI_GROUPS, findEmoji } from './emoji';

const CELL = 48;
const MOST_COLUMNS = 10;

export function EmojiGrid({ onPick }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [group, setGroup] = useState(EMOJI_GROUPS[0]);
  const emojis = useMemo(() => findEmoji(text, group), [text, group]);
  const columns = Math.min(MOST_COLUMNS, Math.floor(useWindowDimensions().width / CELL));

  return (
    <>
      <SearchField
        label={t('conversation.emoji.search')}
        value={text}
        onChange={setText}
        autoFocus={hasMouse}
      />
      {text ? null : (
        <Chips
          scroll
          label={t('conversation.emoji.groups')}
          options={EMOJI_GROUPS.map((value) => ({
            value,
            label: t(`conversation.emoji.${value}`),
          }))}
          value={group}
          onChange={setGroup}
          style={styles.groups}
        />
      )}
      <LegendList
        data={emojis}
        dataKey={text || group}
        numColumns={columns}
        keyExtractor={({ slug }) => slug}
        getFixedItemSize={() => CELL}
        recycleItems
        renderItem={({ item: { emoji, name } }) => (
          <Tap label={name} onPress={() => onPick(emoji)} style={styles.cell}>
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Tap>
        )}
        ListEmptyComponent={<Hint message={t('states.noMatches', { query: text })} />}
        keyboardShouldPersistTaps="handled"
        style={styles.grid}
      />
    </>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: 12 },
  grid: { flex: 1 },
  cell: { height: CELL, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  emoji: { fontSize: 28, lineHeight: 36 },
});
