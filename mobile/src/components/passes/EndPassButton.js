import { useTranslation } from 'react-i18next';
import { endPass } from '../../api/passes';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/overlays';
import { Button } from '../ui/Button';

/** Withdraws a gate pass or revokes a guest pass, after asking. */
export function EndPassButton({ kind, id }) {
  const { t } = useTranslation();
  const { run, isBusy } = useAction((passId, options) => endPass(kind, passId, options));

  async function ask() {
    const isConfirmed = await confirm({
      title: t(`passes.${kind}.endTitle`),
      message: t(`passes.${kind}.endMessage`),
      confirmLabel: t(`passes.${kind}.endConfirm`),
      cancelLabel: t('passes.keep'),
      destructive: true,
    });
    if (isConfirmed) await run(id);
  }

  return (
    <Button kind="text" destructive label={t(`passes.${kind}.end`)} busy={isBusy} onPress={ask} />
  );
}
