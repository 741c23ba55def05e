import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deactivatePerson, reactivatePerson } from '../../api/admin';
import { Sessions } from '../../components/admin/Sessions';
import { isDevice, rolesInWords } from '../../components/admin/words';
import { PersonRow } from '../../components/directory/PersonRow';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { personQuery } from '../../stores/admin';
import { confirm } from '../../stores/overlays';

function Details({ person }) {
  const { t } = useTranslation();
  const facts = {
    employeeNo: person.employeeNo,
    email: person.email,
    deskLocation: person.deskLocation,
    phoneExt: person.phoneExt,
    roles: isDevice(person)
      ? t('staff.device')
      : rolesInWords(person.roles) || t('staff.roles.employee'),
    approves: person.approves.join(', '),
    authSubject: person.authSubject ?? t('staff.notLinked'),
  };
  return (
    <Card>
      <PersonRow person={person} style={styles.person} />
      {Object.entries(facts).map(([name, value]) => (
        <Fact key={name} label={t(`staff.fields.${name}`)} value={value} />
      ))}
      <Button
        kind="tonal"
        label={t('staff.form.edit')}
        onPress={() => router.push(`/admin/people/${person.id}/edit`)}
      />
    </Card>
  );
}

function ActivationButton({ person }) {
  const { t } = useTranslation();
  const { id, name, active } = person;
  const words = active ? 'staff.deactivate' : 'staff.reactivate';
  const change = useAction(active ? deactivatePerson : reactivatePerson);

  async function ask() {
    const isSure = await confirm({
      title: t(`${words}.title`, { name }),
      message: t(`${words}.message`, { context: isDevice(person) ? 'device' : undefined }),
      confirmLabel: t(`${words}.action`),
      destructive: active,
    });
    if (isSure && (await change.run(id))) personQuery.invalidate();
  }

  return (
    <Button
      kind="outlined"
      destructive={active}
      label={t(`${words}.action`)}
      busy={change.isBusy}
      onPress={ask}
    />
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useFreshQuery(personQuery, { id });

  return (
    <Screen scroll title={query.data?.name}>
      <Loaded query={query}>
        {(person) => (
          <>
            {person.active ? null : <Notice tone="warning" message={t('staff.deactivated')} />}
            <Details person={person} />
            {person.active ? <Sessions person={person} /> : null}
            <ActivationButton person={person} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ person: { paddingHorizontal: 0, paddingTop: 0 } });
