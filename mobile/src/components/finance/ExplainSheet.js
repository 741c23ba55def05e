import { reasonInput } from '@companion/rules/loans/schemas';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../form/ReasonSheet';
import { Text } from '../ui/Text';

/** Asks finance for a reason that the employee will read. */
export function ExplainSheet({ note, ...sheet }) {
  const { t } = useTranslation();
  const field = { label: t('finance.reason'), note: t('finance.reasonNote'), multiline: true };
  return (
    <ReasonSheet {...sheet} schema={reasonInput} field={field}>
      {note ? <Text variant="detail">{note}</Text> : null}
    </ReasonSheet>
  );
}
