import { SET_UP_STEPS } from '@companion/rules/office/setUp';

/** What a new company still has to set up, as each area reports it. */
export async function readChecklist(context) {
  const reports = await Promise.all(
    context.services.hooks('setUpSteps').map((report) => report(context)),
  );
  const done = Object.assign({}, ...reports);
  return { items: Object.keys(SET_UP_STEPS).map((key) => ({ key, isDone: done[key] })) };
}
