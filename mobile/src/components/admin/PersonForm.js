import { GRANTABLE_ROLES, PROTECTED_ROLES } from '@companion/rules/people/roles';
import { personInput } from '@companion/rules/people/schemas';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addPerson, editPerson } from '../../api/admin';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { departmentsQuery, personQuery } from '../../stores/admin';
import { showToast } from '../../stores/overlays';
import { ChoiceField } from '../form/ChoiceField';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { isDevice } from './words';

const TEXTS = ['employeeNo', 'name', 'email', 'department', 'title', 'deskLocation', 'phoneExt'];
const schema = personInput.extend({ isShared: z.boolean() });

function valuesOf(person) {
  return {
    ...Object.fromEntries(TEXTS.map((name) => [name, person?.[name] ?? ''])),
    roles: person?.roles ?? ['employee'],
    isShared: person ? isDevice(person) : false,
  };
}

// Only what was touched is sent, so that a colleague's change meanwhile is not undone.
function changesOf(details, before) {
  return Object.fromEntries(
    Object.entries(details).filter(([name, value]) => String(value) !== String(before[name])),
  );
}

/** Adds someone, or edits `person`. */
export function PersonForm({ person }) {
  const { t } = useTranslation();
  const me = useMe();
  const departments = useQuery(departmentsQuery).data?.items ?? [];
  const form = useServerForm({
    schema,
    defaultValues: valuesOf(person),
    send({ isShared, ...details }, options) {
      if (!person) return addPerson({ ...details, ...(isShared && { roles: ['guard'] }) }, options);
      return editPerson(person.id, changesOf(details, form.formState.defaultValues), options);
    },
    onDone({ id }) {
      showToast(t('forms.saved'));
      personQuery.invalidate();
      if (person) goBack('/admin/people/edit');
      else router.replace(`/admin/people/${id}`);
    },
  });
  const isShared = form.watch('isShared');
  const field = (name) => ({ form, name, label: t(`staff.fields.${name}`) });
  const mayGive = (role) =>
    !PROTECTED_ROLES.includes(role) || me.roles.includes(role) || person?.roles.includes(role);

  return (
    <FormScreen form={form} title={t(person ? 'staff.form.edit' : 'staff.add')}>
      {person ? null : (
        <TextField
          {...field('employeeNo')}
          note={t('staff.form.numberNote')}
          autoCapitalize="none"
        />
      )}
      <TextField {...field('name')} />
      <TextField
        {...field('email')}
        note={t(person?.authSubject ? 'staff.form.boundEmailNote' : 'staff.form.emailNote')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField
        {...field('department')}
        options={departments.map(({ name }) => ({ value: name, label: name }))}
      />
      {person ? null : (
        <SwitchField
          form={form}
          name="isShared"
          label={t('staff.device')}
          note={t('staff.form.deviceNote')}
        />
      )}
      {isShared ? null : (
        <>
          <TextField {...field('title')} />
          <TextField {...field('deskLocation')} />
          <TextField {...field('phoneExt')} inputMode="tel" />
          <ChoiceField
            {...field('roles')}
            note={t('staff.form.rolesNote')}
            options={GRANTABLE_ROLES.filter((role) => role !== 'employee').map((role) => ({
              value: role,
              label: t(`staff.roles.${role}`),
              disabled: !mayGive(role),
            }))}
          />
        </>
      )}
    </FormScreen>
  );
}
