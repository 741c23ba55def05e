import { useTranslation } from 'react-i18next';
import { cancelOrder } from '../../api/pantry';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { ordersQuery } from '../../stores/pantry';
import { Button } from '../ui/Button';
import { QueryList } from '../ui/QueryList';
import { AllowanceCard } from './AllowanceCard';
import { OrderCard } from './OrderCard';

function OwnOrder({ order }) {
  const { t } = useTranslation();
  const cancel = useAction(cancelOrder);
  return (
    <OrderCard order={order}>
      {order.status === 'placed' && (
        <Button
          kind="outlined"
          destructive
          label={t('pantry.cancel')}
          busy={cancel.isBusy}
          onPress={() => cancel.run(order.id)}
        />
      )}
    </OrderCard>
  );
}

export function OwnOrders() {
  const { t } = useTranslation();
  return (
    <QueryList
      cards
      query={useQuery(ordersQuery)}
      header={<AllowanceCard />}
      hint={{ icon: 'coffee-outline', message: t('pantry.noOrders') }}
      renderItem={(order) => <OwnOrder order={order} />}
    />
  );
}
