import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMoney';
import { useOffice } from '../../hooks/useOffice';
import { MediaList } from '../media/MediaList';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Cost } from './Cost';
import { Headline } from './Headline';
import { RequestPill } from './StatusPills';
import { Timeline } from './Timeline';
import { askedInWords, fullDate } from './words';

/** A request as its owner and finance both see it. Children go between progress and terms. */
export function RequestDetails({ request, children }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { calendar } = useOffice();
  const consent = { day: fullDate(calendar.dateOf(request.createdAt)), text: request.consentText };

  return (
    <>
      <Card>
        <Headline title={request.name}>
          <RequestPill status={request.status} />
        </Headline>
        <Text>{askedInWords(request, money)}</Text>
        <Timeline request={request} />
      </Card>
      {children}
      <Card title={t('loans.form.reason')}>
        <Text selectable>{request.reason}</Text>
        {request.documents.length > 0 ? <MediaList items={request.documents} /> : null}
      </Card>
      <Card title={t('loans.request.terms')}>
        <Cost instalments={request.instalments} terms={request.terms} />
        <Text variant="caption" tone="quiet">
          {t('loans.request.consented', consent)}
        </Text>
      </Card>
    </>
  );
}
