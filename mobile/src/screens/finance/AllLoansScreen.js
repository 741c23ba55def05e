import { LOAN_STATUSES } from '@companion/rules/loans/limits';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoanList } from '../../components/finance/LoanList';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { SearchField } from '../../components/ui/SearchField';

export function AllLoansScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(useLocalSearchParams().status ?? 'all');
  const [search, setSearch] = useState('');
  const options = [
    { value: 'all', label: t('finance.loans.all') },
    { value: 'leavers', label: t('finance.pages.leavers.name') },
    ...LOAN_STATUSES.map((value) => ({ value, label: t(`loans.loanStatus.${value}`) })),
  ];
  const isLeavers = status === 'leavers';

  return (
    <Screen title={t(`finance.pages.${isLeavers ? 'leavers' : 'loans'}.name`)}>
      <SearchField label={t('finance.loans.search')} value={search} onChange={setSearch} />
      <Chips
        scroll
        label={t('finance.queue.status')}
        options={options}
        value={status}
        onChange={setStatus}
        style={styles.chips}
      />
      <LoanList
        key={status}
        status={status === 'all' ? undefined : status}
        search={search}
        emptyMessage={t(isLeavers ? 'finance.loans.noLeavers' : 'finance.loans.empty')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: 16 } });
