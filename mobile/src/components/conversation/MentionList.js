import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { hasMouse } from '../../device/desktop';
import { useColors } from '../../theme/useColors';
import { Avatar } from '../ui/Avatar';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const ROW_HEIGHT = 44;

/** `index` is the person whom Enter would pick. */
export function MentionList({ people, index, pick }) {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: Math.max(0, index - 2) * ROW_HEIGHT, animated: false });
  }, [index]);

  return (
    <ScrollView
      ref={scrollRef}
      role="group"
      aria-label={t('conversation.composer.mentions')}
      keyboardShouldPersistTaps="always"
      style={[styles.list, { borderColor: colors.border }]}
    >
      {people.map((person, position) => (
        <Tap
          key={person.id}
          label={person.name}
          onPress={() => pick(person)}
          style={[
            styles.person,
            hasMouse && position === index && { backgroundColor: colors.selected },
          ]}
        >
          <Avatar of={person} size={30} />
          <Text weight="medium" numberOfLines={1} style={styles.name}>
            {person.name}
          </Text>
          <Text variant="detail" tone="quiet" numberOfLines={1} style={styles.title}>
            {person.title}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: ROW_HEIGHT * 4.5, borderBottomWidth: 1 },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 12,
  },
  name: { flexShrink: 1 },
  title: { flex: 1 },
});
