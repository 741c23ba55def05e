import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { Notice } from './Notice';

/** Says that times are the office's, only when the phone's differ. */
export function OfficeTimeNote() {
  const { t } = useTranslation();
  const { differsFromPhone, timeZone } = useOffice();
  if (!differsFromPhone) return null;
  return (
    <Notice
      tone="neutral"
      icon="earth"
      message={t('dates.officeTime', { zone: timeZone.replaceAll('_', ' ') })}
    />
  );
}
