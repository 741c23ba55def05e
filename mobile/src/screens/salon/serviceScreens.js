import { lazy } from 'react';

// Two routes share this screen, which would otherwise put it in the app's first load.
const ServiceScreen = lazy(async () => ({
  default: (await import('./ServiceScreen')).ServiceScreen,
}));

export function SalonScreen() {
  return <ServiceScreen service="salon" />;
}

export function RelaxationScreen() {
  return <ServiceScreen service="relaxation" />;
}
