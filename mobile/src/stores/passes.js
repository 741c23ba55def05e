import { fetchApprovals, fetchPass, fetchPasses, fetchVisits } from '../api/passes';
import { whileSignedIn } from './account';
import { createQuery } from './createQuery';
import { homeQuery } from './home';

function changesOf(kind) {
  return { 'pass.status': (event) => event.kind === kind };
}

function ownPassQueries(kind) {
  return {
    list: createQuery({
      name: `${kind}Passes`,
      fetch: (params) => fetchPasses(kind, params),
      refetchOn: changesOf(kind),
    }),
    one: createQuery({
      name: `${kind}Pass`,
      fetch: ({ id }) => fetchPass(kind, id),
      refetchOn: { 'pass.status': (event, { id }) => event.id === id },
    }),
  };
}

export const passQueries = { gate: ownPassQueries('gate'), guest: ownPassQueries('guest') };

export const approvalsQuery = createQuery({
  name: 'gateApprovals',
  fetch: fetchApprovals,
  refetchOn: { ...changesOf('gate'), 'me.changed': true },
  keep: 'memory',
});

export const visitsQuery = createQuery({
  name: 'visits',
  fetch: fetchVisits,
  refetchOn: changesOf('guest'),
  keep: 'memory',
});

// A gate may have no signal, so an approved pass is saved before anyone opens it.
whileSignedIn(() => {
  const unsubscribe = homeQuery.useEntries.subscribe(() => {
    if (!homeQuery.get().data?.counts.gatePasses) return;
    unsubscribe();
    passQueries.gate.list.watch();
  });
  return unsubscribe;
});
