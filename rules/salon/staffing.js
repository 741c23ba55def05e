function claimOf({ staffId, preferredStaffId }) {
  return staffId ?? preferredStaffId;
}

function countClaims(staffIds, bookings) {
  return new Map(staffIds.map((id) => [id, bookings.filter((one) => claimOf(one) === id).length]));
}

/** Those of a slot's staff whose even share of its seats is asked for by these active bookings. */
export function busyStaff({ staffIds, capacity }, bookings) {
  const claims = countClaims(staffIds, bookings);
  return staffIds.filter((id) => claims.get(id) >= Math.ceil(capacity / staffIds.length));
}

export function isStaffFree({ staffIds, busyStaffIds }, staffId) {
  return staffIds.includes(staffId) && !busyStaffIds.includes(staffId);
}

/** Who takes each active booking, by its id: wishes first, then whoever has least to do. */
export function assignStaff({ staffIds }, bookings) {
  const load = countClaims(staffIds, bookings);

  function leastBusy() {
    if (staffIds.length === 0) return null;
    const id = staffIds.reduce((a, b) => (load.get(b) < load.get(a) ? b : a));
    load.set(id, load.get(id) + 1);
    return id;
  }

  return new Map(bookings.map((booking) => [booking.id, claimOf(booking) ?? leastBusy()]));
}
