import { setAvailability } from '../../api/pantry';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { MenuSections } from './MenuSections';

function StockSwitch({ item }) {
  const toggle = useAction((available, options) => setAvailability(item.id, available, options));
  return <SwitchRow title={item.name} value={item.available} onChange={toggle.run} />;
}

export function Stock() {
  return (
    <MenuSections>
      {(items) => (
        <Card flush>
          {items.map((item) => (
            <StockSwitch key={item.id} item={item} />
          ))}
        </Card>
      )}
    </MenuSections>
  );
}
