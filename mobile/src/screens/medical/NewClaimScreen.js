import { MAX_RECEIPTS, remainingOf } from '@companion/rules/medical/limits';
import { claimInput } from '@companion/rules/medical/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitClaim } from '../../api/medical';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { MoneyField } from '../../components/form/MoneyField';
import { PhotosField } from '../../components/form/PhotosField';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { serverNow } from '../../stores/account';
import { claimsQuery, coverQuery } from '../../stores/medical';
import { showToast } from '../../stores/overlays';

function ClaimForm({ members }) {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { calendar } = useOffice();
  const form = useServerForm({
    schema: claimInput,
    defaultValues: {
      memberName: members[0].name,
      amount: null,
      serviceDate: calendar.dateOf(serverNow()),
      receiptKeys: [],
    },
    send: submitClaim,
    onDone() {
      claimsQuery.invalidate();
      showToast(t('medical.submitted'));
      goBack('/medical/claim');
    },
  });
  const [memberName, amount] = useWatch({ control: form.control, name: ['memberName', 'amount'] });
  const member = members.find(({ name }) => name === memberName);
  const isOverLimit = member && typeof amount === 'number' && amount > remainingOf(member);

  return (
    <FormScreen form={form} title={t('medical.newClaim')} submitLabel={t('medical.submit')}>
      <ChoiceField
        form={form}
        name="memberName"
        label={t('medical.member')}
        options={members.map(({ name }) => ({ value: name, label: name }))}
      />
      <MoneyField
        form={form}
        name="amount"
        label={t('medical.amount')}
        note={member && t('medical.left', { amount: format(remainingOf(member)) })}
      />
      <Notice tone="warning" message={isOverLimit && t('medical.overLimit')} />
      <DateTimeField form={form} name="serviceDate" mode="date" label={t('medical.serviceDate')} />
      <PhotosField
        form={form}
        name="receiptKeys"
        label={t('medical.receipts')}
        note={t('medical.receiptsNote')}
        max={MAX_RECEIPTS}
      />
    </FormScreen>
  );
}

export function NewClaimScreen() {
  const { t } = useTranslation();
  const cover = useQuery(coverQuery);
  if (cover.data) return <ClaimForm members={cover.data.members} />;
  return (
    <Screen scroll title={t('medical.newClaim')}>
      <Loaded query={cover} />
    </Screen>
  );
}
