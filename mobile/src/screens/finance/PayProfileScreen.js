import { payProfileInput } from '@companion/rules/loans/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savePayProfile } from '../../api/finance';
import { PersonRow } from '../../components/directory/PersonRow';
import { useRecordForm } from '../../components/finance/useRecordForm';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { MoneyField } from '../../components/form/MoneyField';
import { SwitchField } from '../../components/form/SwitchField';
import { Screen } from '../../components/layout/Screen';
import { fullDate } from '../../components/loans/words';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { payProfileQuery } from '../../stores/finance';

function Person({ employee, profile }) {
  const { t } = useTranslation();
  return (
    <>
      <Card flush>
        <PersonRow person={employee} />
      </Card>
      <Notice tone="warning" message={!profile && t('finance.pay.none')} />
    </>
  );
}

function OwnProfile({ employee, profile }) {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <>
      <Person employee={employee} profile={profile} />
      <Notice message={t('finance.own')} />
      {profile ? (
        <Card>
          <Fact label={t('finance.pay.netPay')} value={money.format(profile.netPay)} />
          <Fact label={t('finance.pay.hireDate')} value={fullDate(profile.hireDate)} />
          <Fact
            label={t('finance.pay.contractEnd')}
            value={profile.contractEnd && fullDate(profile.contractEnd)}
          />
          {profile.onHold ? <Pill tone="warning" label={t('finance.pay.hold')} /> : null}
        </Card>
      ) : null}
    </>
  );
}

function ProfileForm({ employee, profile }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: payProfileInput,
    record: {
      netPay: null,
      hireDate: '',
      onHold: false,
      ...profile,
      contractEnd: profile?.contractEnd ?? '',
    },
    send: (values, options) => savePayProfile(employee.id, values, options),
  });
  const hasEnd = Boolean(useWatch({ control: form.control, name: 'contractEnd' }));
  const field = (name) => ({ form, name, label: t(`finance.pay.${name}`) });

  return (
    <FormScreen
      form={form}
      title={t('finance.pay.title')}
      above={<Person employee={employee} profile={profile} />}
      below={<Notice tone="neutral" icon="eye-outline" message={t('finance.pay.audited')} />}
    >
      <MoneyField {...field('netPay')} />
      <DateTimeField {...field('hireDate')} mode="date" />
      <DateTimeField
        {...field('contractEnd')}
        mode="date"
        note={t('finance.pay.contractEndNote')}
      />
      {hasEnd ? (
        <Button
          kind="text"
          label={t('finance.pay.permanent')}
          onPress={() =>
            form.setValue('contractEnd', '', { shouldDirty: true, shouldValidate: true })
          }
        />
      ) : null}
      <SwitchField
        form={form}
        name="onHold"
        label={t('finance.pay.hold')}
        note={t('finance.pay.holdNote')}
      />
    </FormScreen>
  );
}

export function PayProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(payProfileQuery, { id });
  const isOwn = useMe().id === id;

  if (query.data && !isOwn) return <ProfileForm {...query.data} />;
  return (
    <Screen scroll title={t('finance.pay.title')}>
      <Loaded query={query}>{(data) => <OwnProfile {...data} />}</Loaded>
    </Screen>
  );
}
