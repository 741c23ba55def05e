import { expect, test } from 'vitest';
import { addSlot, at, book, cancel, wait } from '../../../server/test/salon';
import { startCompany } from '../../../server/test/startCompany';
import { openApp } from '../../test/openApp';

const salon = { service: 'salon' };

async function openSalon(company, person) {
  const app = await openApp(company, person, { modules: ['stores/salon'] });
  app.serviceWeekQuery.watch(salon);
  app.ownWeekQuery.watch(salon);
  const week = () => app.serviceWeekQuery.get(salon).data;
  const own = () => app.ownWeekQuery.get(salon).data;
  await expect.poll(() => week() && own()).toBeTruthy();
  return { ...app, own, slots: () => app.withLiveSeats(week().items, app.useLiveSeats.getState()) };
}

test('an open screen follows a rush for seats without a single request', async () => {
  const company = await startCompany();
  const slot = await addSlot(company, at('15:00'), { capacity: 20 });
  const crowd = await company.addCrowd(40);
  const app = await openSalon(company, company.ana);
  const fetches = () => app.requests.filter((request) => request.includes('service-')).length;
  const before = fetches();

  await Promise.allSettled(
    crowd.map((person) => book(person, slot).catch(() => wait(person, slot))),
  );

  await expect.poll(app.slots).toMatchObject([{ bookedCount: 20, waitingCount: 20 }]);
  expect(fetches()).toBe(before);
});

test('one’s place moves up live, and becomes a booking', async () => {
  const company = await startCompany();
  const { ana, ben, cho } = company;
  const slot = await addSlot(company, at('15:00'));
  const booking = await book(ben, slot);
  const ahead = await wait(cho, slot);
  await wait(ana, slot);
  const app = await openSalon(company, ana);

  await cho.delete(`/waitlist-places/${ahead.id}`);
  await expect.poll(app.own).toMatchObject({ places: [{ position: 1 }] });

  await cancel(ben, booking);
  await expect.poll(app.own).toMatchObject({ places: [], bookings: [{ source: 'waitlist' }] });
});
