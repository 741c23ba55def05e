import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { RequestForm } from '../../components/loans/RequestForm';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { useQuery } from '../../hooks/useQuery';
import { offersQuery, ownRequestQuery } from '../../stores/loans';

/** `from` is a rejected request, whose suggestion and reason fill the form. */
export function NewRequestScreen() {
  const { t } = useTranslation();
  const { product, from } = useLocalSearchParams();
  const offers = useQuery(offersQuery);
  const rejected = useQuery(ownRequestQuery, { id: from }, { enabled: Boolean(from) });
  const isStarting = from && !rejected.data;
  const { items, firstMonth, consentText } = offers.data ?? {};
  const offer = items?.find(({ id }) => id === product);

  if (!offer || isStarting) {
    return (
      <Screen scroll title={t('loans.form.title')}>
        <Loaded query={isStarting ? rejected : offers}>
          {() => <Hint icon="hand-coin-outline" message={t('loans.form.gone')} />}
        </Loaded>
      </Screen>
    );
  }
  const { suggestion, reason, documents } = rejected.data ?? {};
  const start = from && {
    ...suggestion,
    reason,
    documentKeys: documents.map((file) => file.mediaKey),
  };
  return (
    <RequestForm
      offer={offer}
      firstMonth={firstMonth}
      consentText={consentText}
      start={start}
      knownFiles={documents}
    />
  );
}
