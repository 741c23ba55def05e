import { SECOND } from '@companion/rules/common/durations';
import { fetchDaySheet } from '../api/frontDesk';
import { fetchSetUp, fetchUsage } from '../api/salonAdmin';
import { createQuery } from './createQuery';
import { onSetUpChange } from './salon';

const backOffice = {
  keep: 'memory',
  refetchOn: { ...onSetUpChange, 'booking.changed': ({ module }) => module === 'salon' },
};

export const daySheetQuery = createQuery({ ...backOffice, name: 'daySheet', fetch: fetchDaySheet });

export const setUpQuery = createQuery({ ...backOffice, name: 'serviceSetUp', fetch: fetchSetUp });

export const serviceUsageQuery = createQuery({
  ...backOffice,
  name: 'serviceUsage',
  fetch: fetchUsage,
  pauseMs: 5 * SECOND,
});
