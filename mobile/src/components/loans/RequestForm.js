import { problemWith } from '@companion/rules/loans/eligibility';
import { MAX_DOCUMENTS } from '@companion/rules/loans/limits';
import { buildSchedule } from '@companion/rules/loans/schedule';
import { requestInput } from '@companion/rules/loans/schemas';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { submitRequest } from '../../api/loans';
import { useMoney } from '../../hooks/useMoney';
import { useServerForm } from '../../hooks/useServerForm';
import { useColors } from '../../theme/useColors';
import { DocumentsField } from '../form/DocumentsField';
import { FormScreen } from '../form/FormScreen';
import { MoneyField } from '../form/MoneyField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Cost } from './Cost';
import { MonthsField } from './MonthsField';

function Preview({ offer, asked, problem, firstMonth }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().tile };
  const instalments = asked && buildSchedule({ ...offer.terms, ...asked });
  return (
    <>
      <Notice tone="error" message={problem?.message} />
      <View style={[styles.preview, fill]}>
        {instalments ? (
          <Cost instalments={instalments} terms={offer.terms} firstMonth={firstMonth} />
        ) : (
          <Text variant="detail" tone="quiet">
            {t('loans.form.previewHint')}
          </Text>
        )}
      </View>
    </>
  );
}

/** `start` holds the first values, when finance has suggested some. */
export function RequestForm({ offer, firstMonth, consentText, start, knownFiles }) {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useServerForm({
    schema: requestInput,
    defaultValues: {
      productId: offer.id,
      amount: null,
      months: offer.maxAmountMonths ?? offer.maxMonths,
      reason: '',
      documentKeys: [],
      consent: false,
      ...start,
    },
    send: (request, options) =>
      submitRequest({ ...request, productVersion: offer.version }, options),
    onDone: ({ id }) => router.replace(`/loans/requests/${id}`),
  });
  const [amount, months] = useWatch({ control: form.control, name: ['amount', 'months'] });
  const asked = requestInput
    .pick({ amount: true, months: true })
    .safeParse({ amount, months }).data;
  const problem = asked ? problemWith(offer, asked, money.format) : offer.reason;
  const range = { least: money.format(offer.minAmount), most: money.format(offer.maxAmount) };

  // Consent is to the terms on show, so it is asked again if finance changes them.
  const { setValue } = form;
  useEffect(() => setValue('consent', false), [offer.version, setValue]);

  return (
    <FormScreen
      form={form}
      title={offer.name}
      submitLabel={t('loans.form.send')}
      submitDisabled={Boolean(problem)}
    >
      <MoneyField
        form={form}
        name="amount"
        label={t('loans.form.amount')}
        note={offer.eligible && t('loans.form.amountNote', range)}
      />
      <MonthsField form={form} offer={offer} />
      <Preview
        offer={offer}
        asked={asked}
        problem={form.isBusy ? null : problem}
        firstMonth={firstMonth}
      />
      <TextField form={form} name="reason" label={t('loans.form.reason')} multiline />
      <DocumentsField
        form={form}
        name="documentKeys"
        label={t('loans.form.documents')}
        note={t('loans.form.documentsNote')}
        max={MAX_DOCUMENTS}
        known={knownFiles}
        withPhotos
      />
      <Text variant="detail">{consentText}</Text>
      <SwitchField form={form} name="consent" label={t('loans.form.consent')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { gap: 6, padding: 12, borderRadius: 8 } });
