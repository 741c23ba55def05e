import { METHODS } from '@companion/rules/loans/limits';
import { productInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { saveProduct } from '../../api/finance';
import { ChoiceField } from '../form/ChoiceField';
import { FormScreen } from '../form/FormScreen';
import { MoneyField } from '../form/MoneyField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';
import { DecimalField } from './DecimalField';
import { useRecordForm } from './useRecordForm';

export function ProductForm({ product }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: productInput,
    record: product,
    send: (rules, options) => saveProduct(product.id, rules, options),
  });
  const field = (name, key = name) => ({ form, name, label: t(`finance.products.${key}`) });

  return (
    <FormScreen
      form={form}
      title={product.id ? product.name : t('finance.products.new')}
      above={<Notice message={product.id && t('finance.products.note')} />}
    >
      <TextField {...field('name')} />
      <MoneyField {...field('minAmount')} />
      <MoneyField {...field('maxAmount')} />
      <DecimalField {...field('payMultiple')} note={t('finance.products.payMultipleNote')} />
      <TextField {...field('minMonths')} numeric />
      <TextField {...field('maxMonths')} numeric />
      <TextField {...field('serviceMonths')} numeric />
      <TextField {...field('maxOpen')} numeric />
      <DecimalField {...field('annualRatePercent', 'rate')} />
      <ChoiceField
        {...field('method')}
        options={METHODS.map((value) => ({ value, label: t(`finance.products.methods.${value}`) }))}
      />
      <MoneyField {...field('instalmentUnit', 'unit')} note={t('finance.products.unitNote')} />
      <MoneyField {...field('secondApprovalAbove', 'second')} />
      <SwitchField {...field('active')} />
    </FormScreen>
  );
}
