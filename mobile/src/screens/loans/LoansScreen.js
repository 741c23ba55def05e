import { OPEN_STATUSES } from '@companion/rules/loans/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { BalanceCard } from '../../components/loans/BalanceCard';
import { Headline } from '../../components/loans/Headline';
import { History } from '../../components/loans/History';
import { OfferCard } from '../../components/loans/OfferCard';
import { RequestPill } from '../../components/loans/StatusPills';
import { askedInWords } from '../../components/loans/words';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Loaded } from '../../components/ui/Loaded';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { useQuery } from '../../hooks/useQuery';
import { offersQuery, ownLoansQuery, ownRequestsQuery } from '../../stores/loans';

function LatestRequest({ request }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { id, name, status, suggestion } = request;
  if (status !== 'submitted' && !suggestion) return null;
  return (
    <Card onPress={() => router.push(`/loans/requests/${id}`)}>
      <Headline title={name}>
        <RequestPill status={status} />
      </Headline>
      <Text variant="detail" tone="quiet">
        {askedInWords(request, money)}
      </Text>
      <Fact
        label={t('loans.request.suggestion')}
        value={suggestion && askedInWords(suggestion, money)}
      />
    </Card>
  );
}

export function LoansScreen() {
  const { t } = useTranslation();
  const offers = useQuery(offersQuery);
  const requests = useQuery(ownRequestsQuery);
  const loans = useQuery(ownLoansQuery);
  const latest = requests.data?.items[0];

  return (
    <Screen scroll>
      <Loaded query={loans}>
        {({ items }) => (
          <>
            {latest ? <LatestRequest request={latest} /> : null}
            {items
              .filter(({ status }) => OPEN_STATUSES.includes(status))
              .map((loan) => (
                <BalanceCard
                  key={loan.id}
                  loan={loan}
                  onPress={() => router.push(`/loans/${loan.id}`)}
                />
              ))}
            <Section title={t('loans.offers')} note={t('loans.privacy')}>
              <Loaded
                query={offers}
                hint={{ icon: 'hand-coin-outline', message: t('loans.noOffers') }}
              >
                {(data) => data.items.map((offer) => <OfferCard key={offer.id} offer={offer} />)}
              </Loaded>
            </Section>
            <History requests={requests} loans={items} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
