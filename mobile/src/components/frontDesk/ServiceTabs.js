import { SERVICES } from '@companion/rules/salon/booking';
import { router, useLocalSearchParams } from 'expo-router';
import { serviceName } from '../salon/words';
import { Tabs } from '../ui/Tabs';

/** The service that a back-office page is about, from its address. */
export function useServiceParam() {
  const { service } = useLocalSearchParams();
  return SERVICES.includes(service) ? service : SERVICES[0];
}

export function ServiceTabs() {
  return (
    <Tabs
      options={SERVICES.map((value) => ({ value, label: serviceName(value) }))}
      value={useServiceParam()}
      onChange={(service) => router.setParams({ service })}
    />
  );
}
