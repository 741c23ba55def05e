import { monthName } from '@companion/rules/loans/months';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmPayroll, exportPayroll } from '../../api/finance';
import { PayrollLineSheet } from '../../components/finance/PayrollLineSheet';
import { PayrollSummary } from '../../components/finance/PayrollSummary';
import { Screen } from '../../components/layout/Screen';
import { joined } from '../../components/loans/words';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useSearch } from '../../hooks/useSearch';
import { useMe } from '../../stores/account';
import { payrollMonthQuery } from '../../stores/finance';
import { confirm, showToast } from '../../stores/overlays';

function NextStep({ payroll: { month, status, total, obstacle } }) {
  const { t } = useTranslation();
  const figures = { month: monthName(month), amount: useMoney().format(total) };
  const actions = {
    export: useAction(async (_, options) => saveFile(await exportPayroll(month, options))),
    confirm: useAction((_, options) => confirmPayroll(month, options)),
  };
  const step = status === 'open' ? 'export' : 'confirm';

  async function take() {
    const isSure = await confirm({
      title: t(`finance.payroll.${step}Title`, figures),
      message: t(`finance.payroll.${step}Message`),
      confirmLabel: t(`finance.payroll.${step}Confirm`),
    });
    if (isSure) actions[step].run();
  }

  return (
    <>
      {status === 'open' ? null : (
        <Button
          kind="text"
          icon="download-outline"
          label={t('finance.payroll.exportAgain')}
          busy={actions.export.isBusy}
          onPress={actions.export.run}
        />
      )}
      {status === 'confirmed' ? null : (
        <Button
          label={t(`finance.payroll.${step}`)}
          disabled={Boolean(obstacle)}
          busy={actions[step].isBusy}
          onPress={take}
        />
      )}
    </>
  );
}

function Line({ line, onPress }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isShort = line.amount < line.due;
  const wasDue = isShort && t('finance.payroll.due', { amount: money.format(line.due) });
  return (
    <Card flush>
      <Row
        title={line.employeeName}
        detail={joined(line.employeeNo, line.name, wasDue)}
        trailing={
          <Text weight="bold" tone={isShort ? 'warning' : 'text'}>
            {money.format(line.amount)}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}

export function PayrollScreen() {
  const { t } = useTranslation();
  const { month } = useLocalSearchParams();
  const me = useMe();
  const [search, setSearch] = useState('');
  const [altering, setAltering] = useState(null);
  const query = useSearch(payrollMonthQuery, search, { month });
  const payroll = query.data;

  function choose(line) {
    if (payroll.status !== 'exported') router.push(`/finance/loans/${line.loanId}`);
    else if (line.employeeId === me.id) showToast(t('finance.own'));
    else setAltering(line);
  }

  return (
    <Screen
      title={t('finance.pages.payroll.name')}
      footer={payroll && <NextStep payroll={payroll} />}
    >
      <SearchField label={t('finance.payroll.search')} value={search} onChange={setSearch} />
      <QueryList
        cards
        query={query}
        keyExtractor={(line) => line.loanId}
        header={payroll && <PayrollSummary payroll={payroll} />}
        hint={{
          message: query.q ? t('states.noMatches', { query: query.q }) : t('finance.payroll.empty'),
        }}
        renderItem={(line) => <Line line={line} onPress={() => choose(line)} />}
      />
      {altering ? (
        <PayrollLineSheet month={month} line={altering} onClose={() => setAltering(null)} />
      ) : null}
    </Screen>
  );
}
