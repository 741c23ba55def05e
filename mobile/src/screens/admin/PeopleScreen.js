import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDevice, rolesInWords } from '../../components/admin/words';
import { PersonRow } from '../../components/directory/PersonRow';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { Pill } from '../../components/ui/Pill';
import { QueryList } from '../../components/ui/QueryList';
import { SearchField } from '../../components/ui/SearchField';
import { useSearch } from '../../hooks/useSearch';
import { staffListQuery } from '../../stores/admin';

const VIEWS = ['all', 'roles', 'devices', 'leavers'];

function StaffRow({ person }) {
  const { t } = useTranslation();
  const status = person.active ? isDevice(person) && 'staff.device' : 'staff.leaver';
  return (
    <PersonRow
      person={person}
      detail={[person.employeeNo, person.department, rolesInWords(person.roles)]
        .filter(Boolean)
        .join(' · ')}
      trailing={status ? <Pill label={t(status)} /> : null}
      onPress={() => router.push(`/admin/people/${person.id}`)}
    />
  );
}

function Actions() {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        kind="outlined"
        label={t('staff.import')}
        style={styles.action}
        onPress={() => router.push('/admin/people/import')}
      />
      <Button
        label={t('staff.add')}
        style={styles.action}
        onPress={() => router.push('/admin/people/new')}
      />
    </View>
  );
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [view, setView] = useState('all');
  const people = useSearch(staffListQuery, text, { view });

  return (
    <Screen background="card" footer={<Actions />}>
      <SearchField label={t('staff.search')} value={text} onChange={setText} />
      <Chips
        scroll
        label={t('staff.show')}
        options={VIEWS.map((value) => ({ value, label: t(`staff.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      <QueryList
        query={people}
        hint={{
          icon: 'account-search-outline',
          message: people.q ? t('states.noMatches', { query: people.q }) : t(`staff.empty.${view}`),
        }}
        renderItem={(person) => <StaffRow person={person} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
