import { DOCUMENT_TYPES } from '@companion/rules/media/limits';
import { policyInput } from '@companion/rules/policies/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createPolicy, deletePolicy, updatePolicy } from '../../api/policies';
import { DocumentsField } from '../../components/form/DocumentsField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { confirm, showToast } from '../../stores/overlays';
import { policiesQuery } from '../../stores/policies';

function leave() {
  goBack('/admin/policies/new');
}

function RemoveButton({ policy, form }) {
  const { t } = useTranslation();
  const removal = useAction(deletePolicy);

  async function remove() {
    const isSure = await confirm({
      title: t('policies.removeQuestion', { title: policy.title }),
      message: t('policies.removeWarning'),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (!isSure) return;
    form.reset();
    if (await removal.run(policy.id)) leave();
  }

  return (
    <Button
      kind="outlined"
      destructive
      label={t('policies.remove')}
      busy={removal.isBusy}
      onPress={remove}
    />
  );
}

function PolicyForm({ policy }) {
  const { t } = useTranslation();
  const { title = '', category = '', fileKey = null } = policy ?? {};
  const form = useServerForm({
    schema: policyInput,
    defaultValues: { title, category, fileKey },
    send: (values, options) =>
      policy ? updatePolicy(policy.id, values, options) : createPolicy(values, options),
    onDone() {
      showToast(t('forms.saved'));
      leave();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(policy ? 'policies.edit' : 'policies.add')}
      below={policy ? <RemoveButton policy={policy} form={form} /> : null}
    >
      <TextField form={form} name="title" label={t('policies.title')} />
      <TextField
        form={form}
        name="category"
        label={t('policies.category')}
        note={t('policies.categoryNote')}
      />
      <DocumentsField
        single
        form={form}
        name="fileKey"
        label={t('policies.file')}
        note={t('policies.fileNote')}
        types={[DOCUMENT_TYPES.pdf]}
        known={policy && [policy.file]}
      />
    </FormScreen>
  );
}

export function EditPolicyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(policiesQuery);
  const policy = query.data?.items.find((each) => each.id === id);

  if (policy || id === 'new') return <PolicyForm policy={policy} />;
  return (
    <Screen title={t('policies.edit')}>
      <Loaded query={query}>{() => <Hint message={t('policies.gone')} />}</Loaded>
    </Screen>
  );
}
