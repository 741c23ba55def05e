import { useTranslation } from 'react-i18next';
import { signOut } from '../auth/session';
import { countUnsent } from '../stores/account';
import { confirm } from '../stores/overlays';

/** Signs out after asking, and says so if unsent messages would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    const count = countUnsent();
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsent', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
