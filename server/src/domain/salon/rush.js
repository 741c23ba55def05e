import { SERVICES } from '@companion/rules/salon/booking';
import { createContext } from '../../infra/context.js';
import { createBatcher } from '../../infra/db/batcher.js';
import { onceForEachKey } from '../../infra/idempotency.js';
import { bookSeats } from './booking.js';
import { editDiary } from './diary.js';
import { joinWaitlists } from './waitlist.js';
import { readWeek } from './week.js';

/**
 * On Monday everyone comes at once. Whoever arrived during one transaction or read is answered by
 * the next, so a crowd costs the database little more than one person does.
 */
function createLines(services) {
  const writing = (answerAll) =>
    createBatcher(services.database, (requests) =>
      editDiary(createContext(services), (tx) =>
        onceForEachKey(tx, requests, (fresh) => answerAll(tx, fresh)),
      ),
    );
  const reading = (service) =>
    createBatcher(services.database, async (readers) =>
      Array(readers.length).fill(await readWeek(createContext(services), service)),
    );

  return {
    seats: writing(bookSeats),
    places: writing(joinWaitlists),
    weeks: Object.fromEntries(SERVICES.map((service) => [service, reading(service)])),
  };
}

// These open transactions of their own, so never call them inside one.

export function bookInTurn({ services, actor, idempotency }, input) {
  return services.part(createLines).seats({ actor, idempotency, input });
}

export function waitInTurn({ services, actor, idempotency }, input) {
  return services.part(createLines).places({ actor, idempotency, input });
}

export function readWeekInTurn({ services }, service) {
  return services.part(createLines).weeks[service]();
}
