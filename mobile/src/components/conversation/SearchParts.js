import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { FoundRow } from './FoundRow';

/** Covers the messages, which keep their place beneath. */
export function SearchHits({ search: { query, visit } }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().chatBar }]}>
      <QueryList
        query={query}
        hint={{ icon: 'magnify', message: t('states.noMatches', { query: query.q }) }}
        renderItem={(message, index) => <FoundRow message={message} onPress={() => visit(index)} />}
      />
    </View>
  );
}

/** Stands in for the composer while searching. */
export function SearchStepper({ search: { query, hits, index, visit, list } }) {
  const { t } = useTranslation();
  const position = { number: index + 1, count: hits.length };
  const positionKey = query.data?.nextCursor ? 'positionOfMore' : 'position';
  return (
    <View style={[styles.bar, { borderColor: useColors().border }]}>
      {index < 0 ? (
        <Text variant="detail" tone="quiet" center style={styles.words}>
          {t('conversation.search.hint')}
        </Text>
      ) : (
        <>
          <IconButton
            icon="format-list-bulleted"
            label={t('conversation.search.list')}
            onPress={list}
          />
          <Text role="status" weight="medium" style={styles.words}>
            {t(`conversation.search.${positionKey}`, position)}
          </Text>
          <IconButton
            icon="chevron-up"
            label={t('conversation.search.older')}
            disabled={index === hits.length - 1}
            onPress={() => visit(index + 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('conversation.search.newer')}
            disabled={index === 0}
            onPress={() => visit(index - 1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 57,
    paddingHorizontal: 4,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
