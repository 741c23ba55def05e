import { NEXT_STATUS } from '@companion/rules/pantry/orders';
import { declineInput } from '@companion/rules/pantry/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { advanceOrder, declineOrder } from '../../api/pantry';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { queueQuery } from '../../stores/pantry';
import { ReasonSheet } from '../form/ReasonSheet';
import { Button } from '../ui/Button';
import { QueryList } from '../ui/QueryList';
import { OrderCard } from './OrderCard';

function QueuedOrder({ order, onDecline }) {
  const { t } = useTranslation();
  const advance = useAction(advanceOrder);
  const status = NEXT_STATUS[order.status];
  return (
    <OrderCard order={order}>
      {order.status === 'placed' ? (
        <Button kind="text" destructive label={t('pantry.decline')} onPress={onDecline} />
      ) : null}
      <Button
        label={t(`pantry.steps.${status}`)}
        busy={advance.isBusy}
        onPress={() => advance.run({ id: order.id, status })}
      />
    </OrderCard>
  );
}

export function OrderQueue() {
  const { t } = useTranslation();
  const [decliningId, setDecliningId] = useState(null);
  return (
    <>
      <QueryList
        cards
        query={useQuery(queueQuery)}
        hint={{ icon: 'check-circle-outline', message: t('pantry.noQueue') }}
        renderItem={(order) => (
          <QueuedOrder order={order} onDecline={() => setDecliningId(order.id)} />
        )}
      />
      {decliningId ? (
        <ReasonSheet
          title={t('pantry.declineTitle')}
          submitLabel={t('pantry.decline')}
          schema={declineInput}
          field={{ label: t('pantry.reason') }}
          send={(reason, options) => declineOrder(decliningId, reason, options)}
          onClose={() => setDecliningId(null)}
        />
      ) : null}
    </>
  );
}
