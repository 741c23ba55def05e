import { holdsAny } from '@companion/rules/people/roles';

const STAFF = ['employee'];
const ADMIN = ['admin'];
const ZONE = ['timeZone'];
const MONEY = ['timeZone', 'currency'];

/**
 * Every part of the app. This one table feeds the drawer, the bar, Home's tiles, the admin index
 * and the route guard; a page belongs to the destination with the longest matching path.
 * `group` says where it is listed, `needs` which office settings must exist, and `flag` puts it
 * behind "Coming soon".
 */
const DESTINATIONS = [
  { key: 'home', path: '/', icon: 'view-dashboard-outline', group: 'top', inBar: true },
  { key: 'chats', path: '/chats', icon: 'forum-outline', group: 'service', inBar: true },
  { key: 'updates', path: '/updates', icon: 'bullhorn-outline', group: 'service', inBar: true },
  {
    key: 'rooms',
    path: '/rooms',
    icon: 'calendar-clock-outline',
    group: 'service',
    inBar: true,
    needs: ZONE,
  },
  { key: 'salon', path: '/salon', icon: 'content-cut', group: 'service', needs: ZONE },
  { key: 'relaxation', path: '/relaxation', icon: 'spa-outline', group: 'service', needs: ZONE },
  { key: 'pantry', path: '/pantry', icon: 'coffee-outline', group: 'service', needs: ZONE },
  { key: 'gatePasses', path: '/gate-passes', icon: 'exit-run', group: 'service', needs: ZONE },
  {
    key: 'guestPasses',
    path: '/guest-passes',
    icon: 'badge-account-outline',
    group: 'service',
    needs: ZONE,
  },
  {
    key: 'loans',
    path: '/loans',
    icon: 'hand-coin-outline',
    group: 'service',
    flag: 'loans',
    needs: MONEY,
  },
  {
    key: 'medical',
    path: '/medical',
    icon: 'shield-plus-outline',
    group: 'service',
    flag: 'medical',
    needs: MONEY,
  },
  { key: 'directory', path: '/directory', icon: 'card-account-phone-outline', group: 'service' },
  { key: 'policies', path: '/policies', icon: 'book-open-outline', group: 'service' },
  { key: 'lunch', path: '/lunch', icon: 'silverware-fork-knife', needs: ZONE },

  {
    key: 'approvals',
    path: '/gate-approvals',
    icon: 'check-decagram-outline',
    group: 'desk',
    roles: ['approver'],
  },
  { key: 'guard', path: '/guard', icon: 'qrcode-scan', group: 'desk', roles: ['guard'] },
  {
    key: 'frontDesk',
    path: '/front-desk',
    icon: 'clipboard-list-outline',
    group: 'desk',
    roles: ['salon', 'admin'],
    needs: ZONE,
  },
  {
    key: 'finance',
    path: '/finance',
    icon: 'bank-outline',
    group: 'desk',
    roles: ['finance'],
    needs: MONEY,
  },
  {
    key: 'benefits',
    path: '/benefits',
    icon: 'clipboard-pulse-outline',
    group: 'desk',
    roles: ['benefits'],
    needs: MONEY,
  },
  { key: 'admin', path: '/admin', icon: 'shield-crown-outline', group: 'desk', roles: ADMIN },

  { key: 'inbox', path: '/inbox', icon: 'bell-outline', group: 'account' },
  {
    key: 'settings',
    path: '/settings',
    icon: 'cog-outline',
    group: 'account',
    roles: ['employee', 'guard'],
  },

  {
    key: 'adminOffice',
    path: '/admin/office',
    icon: 'office-building-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminPeople',
    path: '/admin/people',
    icon: 'account-group-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminDepartments',
    path: '/admin/departments',
    icon: 'sitemap-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminUpdates',
    path: '/admin/updates',
    icon: 'bullhorn-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminRooms',
    path: '/admin/rooms',
    icon: 'calendar-clock-outline',
    group: 'admin',
    roles: ADMIN,
    needs: ZONE,
  },
  {
    key: 'adminSalon',
    path: '/admin/salon',
    icon: 'content-cut',
    group: 'admin',
    roles: ADMIN,
    needs: ZONE,
  },
  {
    key: 'adminPantry',
    path: '/admin/pantry',
    icon: 'coffee-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminPasses',
    path: '/admin/guest-passes',
    icon: 'badge-account-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminLunch',
    path: '/admin/lunch',
    icon: 'silverware-fork-knife',
    group: 'admin',
    roles: ADMIN,
    needs: ZONE,
  },
  {
    key: 'adminPolicies',
    path: '/admin/policies',
    icon: 'book-open-outline',
    group: 'admin',
    roles: ADMIN,
  },
  {
    key: 'adminFeatures',
    path: '/admin/features',
    icon: 'toggle-switch-outline',
    group: 'admin',
    roles: ADMIN,
  },
  { key: 'adminAudit', path: '/admin/audit', icon: 'history', group: 'admin', roles: ADMIN },
];

export function mayOpen(me, destination) {
  return holdsAny(me, destination.roles ?? STAFF);
}

export function destinationsFor(me, ...groups) {
  return DESTINATIONS.filter(
    (destination) => groups.includes(destination.group) && mayOpen(me, destination),
  );
}

export function destinationOf(link) {
  const [path] = link.split('?');
  const owners = DESTINATIONS.filter((destination) =>
    `${path}/`.startsWith(`${destination.path}/`),
  );
  return owners.reduce((a, b) => (b.path.length > a.path.length ? b : a), DESTINATIONS[0]);
}

/** Whether the drawer leads straight to this page, which then shows the bar and no back arrow. */
export function isTopLevel(path) {
  const destination = destinationOf(path);
  return destination.path === path && ![undefined, 'admin'].includes(destination.group);
}

/** Home, or the scanner on a guard's shared device. */
export function startPathFor(me) {
  return destinationsFor(me, 'top', 'desk')[0].path;
}
