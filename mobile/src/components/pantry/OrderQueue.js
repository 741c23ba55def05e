import { NEXT_STATUS } from '@companion/rules/pantry/orders';
import { declineInput } from '@companion/rules/pantry/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { advanceOrder, declineOrder } from '../../api/pantry';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { queueQuery } from '../../stores/pantry';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { QueryList } from '../ui/QueryList';
import { Sheet } from '../ui/Sheet';
import { OrderCard } from './OrderCard';

function DeclineSheet({ id, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: declineInput,
    defaultValues: { comment: '' },
    send: (reason, options) => declineOrder(id, reason, options),
    onDone: onClose,
  });
  return (
    <Sheet
      title={t('pantry.declineTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} destructive label={t('pantry.decline')} />}
    >
      <TextField form={form} name="comment" label={t('pantry.reason')} />
    </Sheet>
  );
}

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
      {decliningId ? <DeclineSheet id={decliningId} onClose={() => setDecliningId(null)} /> : null}
    </>
  );
}
