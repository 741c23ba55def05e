import { useTranslation } from 'react-i18next';
import { withdrawUpdate } from '../../api/updates';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/overlays';
import { Button } from '../ui/Button';

export function WithdrawButton({ kind, update: { id, title }, onWithdrawn }) {
  const { t } = useTranslation();
  const withdraw = useAction((_input, options) => withdrawUpdate(kind, id, options));

  async function ask() {
    const isConfirmed = await confirm({
      title: t('updates.manage.withdrawTitle', { title }),
      message: t(`updates.manage.withdrawMessage.${kind}`),
      confirmLabel: t('updates.manage.withdraw'),
      destructive: true,
    });
    if (isConfirmed && (await withdraw.run())) onWithdrawn?.();
  }

  return (
    <Button
      kind="text"
      destructive
      label={t('updates.manage.withdraw')}
      busy={withdraw.isBusy}
      onPress={ask}
    />
  );
}
