import { reopenDays } from '../../api/frontDesk';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { confirm } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';

export function datesOf({ firstDate, lastDate }) {
  return [...new Set([firstDate, lastDate])].map((date) => formatDate(date)).join(' – ');
}

/** Ends a closure, after naming all of the days that it covers. */
export function useReopening() {
  return useAction(async (closure, options) => {
    const isSure = await confirm({
      title: t('salon.desk.reopenTitle', { dates: datesOf(closure) }),
      message: t('salon.desk.reopenMessage'),
      confirmLabel: t('salon.desk.reopen'),
    });
    if (isSure) await reopenDays(closure.id, options);
  });
}
