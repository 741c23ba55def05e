export const CATEGORIES = ['tea', 'coffee', 'juice', 'snack'];
export const ORDER_STATUSES = ['placed', 'accepted', 'preparing', 'delivered', 'cancelled'];
export const MAX_QUANTITY = 20;

/** The step that pantry staff take from each status that is still in the queue. */
export const NEXT_STATUS = { placed: 'accepted', accepted: 'preparing', preparing: 'delivered' };

export function totalPointsOf(lines) {
  return lines.reduce((sum, { points, qty }) => sum + points * qty, 0);
}

export function describeLines(lines) {
  return lines.map(({ name, qty }) => (qty > 1 ? `${qty} × ${name}` : name)).join(', ');
}
