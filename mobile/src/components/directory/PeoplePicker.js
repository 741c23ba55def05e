import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { directoryQuery } from '../../stores/directory';
import { Chip } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { QueryList } from '../ui/QueryList';
import { SearchField } from '../ui/SearchField';
import { PersonRow } from './PersonRow';

/**
 * The directory as a picker, to fill a page or a tall sheet. `onPick` takes one person at a tap;
 * `chosen` and `onChange` hold several.
 */
export function PeoplePicker({ onPick, chosen = [], onChange, excludedIds = [], header }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const people = useSearch(directoryQuery, text);
  const isChosen = ({ id }) => chosen.some((person) => person.id === id);

  function toggle(person) {
    onChange(isChosen(person) ? chosen.filter(({ id }) => id !== person.id) : [...chosen, person]);
    setText('');
  }

  function choosing(person) {
    if (onPick) return { onPress: () => onPick(person) };
    const checked = isChosen(person);
    return {
      role: 'checkbox',
      'aria-checked': checked,
      trailing: (
        <Icon
          name={checked ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={checked ? 'link' : 'outline'}
        />
      ),
      onPress: () => toggle(person),
    };
  }

  return (
    <>
      <SearchField label={t('directory.search')} value={text} onChange={setText} />
      {chosen.length > 0 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.chosen}
        >
          {chosen.map((person) => (
            <Chip
              key={person.id}
              icon="close"
              label={person.name}
              aria-label={t('directory.removePerson', { name: person.name })}
              onPress={() => toggle(person)}
            />
          ))}
        </ScrollView>
      ) : null}
      <QueryList
        query={people}
        items={people.data?.items.filter(({ id }) => !excludedIds.includes(id))}
        header={header}
        hint={{
          icon: 'account-search-outline',
          message: people.q ? t('states.noMatches', { query: people.q }) : t('directory.empty'),
        }}
        renderItem={(person) => <PersonRow person={person} {...choosing(person)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chosen: { gap: 8, paddingHorizontal: 12 },
});
