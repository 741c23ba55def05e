const MARGIN = 8;

function clamp(value, least, most) {
  return Math.max(least, Math.min(value, most));
}

/**
 * Where a menu of `size` goes within `room`: under its bubble if it fits, else above it, and
 * otherwise as near as it can.
 */
export function placeMenu(anchor, size, room) {
  const [highest, lowest] = [room.top + MARGIN, room.bottom - MARGIN - size.height];
  const below = anchor.y + anchor.height + MARGIN;
  const above = anchor.y - MARGIN - size.height;
  const fitsOnlyAbove = below > lowest && above >= highest;
  const left = anchor.isOwn ? anchor.x + anchor.width - size.width : anchor.x;
  const side = Math.min(MARGIN, (room.width - size.width) / 2);
  return {
    top: clamp(fitsOnlyAbove ? above : below, highest, lowest),
    left: clamp(left, side, room.width - side - size.width),
    maxHeight: room.bottom - room.top - 2 * MARGIN,
  };
}
