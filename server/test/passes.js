/** An instant on the tests' Wednesday, or `days` later, by the Berlin office's clock. */
export function officeTime(time, days = 0) {
  return new Date(`2027-03-${10 + days}T${time}+01:00`).toISOString();
}

export function requestPass(person, details) {
  const errand = { type: 'personal', reason: 'Dentist', exitAt: officeTime('14:00') };
  return person.post('/gate-passes', { ...errand, ...details });
}

export function decide(approver, { id }, status = 'approved', comment = undefined) {
  return approver.post(`/gate-passes/${id}/decision`, { status, comment });
}

/** Ana's pass, approved by Dee. */
export async function approvedPass({ ana, dee }, details) {
  const pass = await requestPass(ana, details);
  await decide(dee, pass);
  return pass;
}

export function inviteGuest(host, details) {
  const window = { validFrom: officeTime('11:00'), validTo: officeTime('13:00') };
  return host.post('/guest-passes', {
    guestName: 'Gus Tavo',
    purpose: 'Interview',
    ...window,
    ...details,
  });
}

export function lookUp(guard, { code }) {
  return guard.post('/pass-lookups', { code });
}

export function record(guard, { code }, step) {
  return guard.post('/pass-scans', { code, step });
}

/** The `code` of each refusal among calls made at once, or `ok`, in the calls' order. */
export function race(calls) {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        ({ code }) => code,
      ),
    ),
  );
}
