import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { AllowanceCard } from '../../components/pantry/AllowanceCard';
import { Cart, useCartLines } from '../../components/pantry/Cart';
import { MenuGrid } from '../../components/pantry/MenuGrid';
import { OrderQueue } from '../../components/pantry/OrderQueue';
import { OwnOrders } from '../../components/pantry/OwnOrders';
import { Stock } from '../../components/pantry/Stock';
import { Tabs } from '../../components/ui/Tabs';
import { useMe } from '../../stores/account';

function Ordering() {
  return (
    <>
      <AllowanceCard />
      <MenuGrid />
    </>
  );
}

const VIEWS = { queue: OrderQueue, stock: Stock, menu: Ordering, orders: OwnOrders };

function showTab(tab) {
  router.setParams({ tab });
}

export function PantryScreen() {
  const { t } = useTranslation();
  const tabs = useMe().roles.includes('pantry') ? Object.keys(VIEWS) : ['menu', 'orders'];
  const { tab: asked } = useLocalSearchParams();
  const tab = tabs.includes(asked) ? asked : tabs[0];
  const lines = useCartLines();
  const View = VIEWS[tab];

  return (
    <Screen
      scroll={tab === 'menu' || tab === 'stock'}
      under={
        <Tabs
          options={tabs.map((value) => ({ value, label: t(`pantry.tabs.${value}`) }))}
          value={tab}
          onChange={showTab}
        />
      }
      footer={
        tab === 'menu' &&
        lines.length > 0 && <Cart lines={lines} onPlaced={() => showTab('orders')} />
      }
    >
      <View />
    </Screen>
  );
}
