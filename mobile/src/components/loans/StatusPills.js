import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

const REQUEST_TONES = { submitted: 'warning', approved: 'success', rejected: 'error' };
const LOAN_TONES = { approved: 'warning', active: 'info', settled: 'success' };

export function RequestPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`loans.requestStatus.${status}`)} tone={REQUEST_TONES[status]} />;
}

export function LoanPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`loans.loanStatus.${status}`)} tone={LOAN_TONES[status]} />;
}
