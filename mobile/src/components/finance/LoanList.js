import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { useSearch } from '../../hooks/useSearch';
import { loansQuery } from '../../stores/finance';
import { LoanPill } from '../loans/StatusPills';
import { joined } from '../loans/words';
import { Card } from '../ui/Card';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { Borrower } from './Borrower';

export function LoanList({ status, search = '', emptyMessage }) {
  const { t } = useTranslation();
  const money = useMoney();
  const loans = useSearch(loansQuery, search, { status });

  function renderLoan(loan) {
    const amount = loan.status === 'active' ? loan.balance : loan.amount;
    return (
      <Card onPress={() => router.push(`/finance/loans/${loan.id}`)}>
        <Borrower
          employee={loan.employee}
          detail={joined(loan.name, !loan.employee.active && t('finance.left'))}
          trailing={
            <View style={styles.end}>
              <Text weight="bold">{money.format(amount)}</Text>
              <View>
                <LoanPill status={loan.status} />
              </View>
            </View>
          }
        />
      </Card>
    );
  }

  const message = loans.q ? t('states.noMatches', { query: loans.q }) : emptyMessage;
  return (
    <QueryList
      cards
      query={loans}
      hint={{ icon: 'hand-coin-outline', message }}
      renderItem={renderLoan}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end', gap: 4 } });
