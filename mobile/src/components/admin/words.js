import { t } from '../../i18n/translate';

export function isDevice({ roles }) {
  return !roles.includes('employee');
}

/** The roles beyond the one that everyone has, or an empty text. */
export function rolesInWords(roles) {
  return roles
    .filter((role) => role !== 'employee')
    .map((role) => t(`staff.roles.${role}`))
    .join(', ');
}

const VALUE_WORDS = { roles: rolesInWords, approves: (departments) => departments.join(', ') };

function describeChange(column, values) {
  const label = t(`staff.fields.${column}`);
  if (!values) return label;
  const [from, to] = [values.from, values.to].map(
    (value) => (VALUE_WORDS[column] ?? String)(value) || t('staff.none'),
  );
  return `${label}: ${from} → ${to}`;
}

function linesOf({ action, details }) {
  const { changed = [], values = {}, email, roles = [] } = details;
  if (action === 'import.applied') return [t('audit.importCounts', details)];
  if (action === 'office.configured') return [Object.values(details).filter(Boolean).join(' · ')];
  return [
    email,
    rolesInWords(roles),
    ...changed
      .filter((column) => column !== 'active')
      .map((column) => describeChange(column, values[column])),
  ];
}

/** An audit entry as a `sentence`, and `lines` that say more. */
export function describeEntry(entry) {
  const { action, actorName, subjectName, details } = entry;
  const sentence = t([`audit.actions.${action}`, 'audit.unknown'], {
    context: details.enabled === false ? 'off' : undefined,
    replace: {
      ...details,
      action,
      actor: actorName ?? t('audit.command'),
      subject: subjectName,
      role: details.role && t(`staff.roles.${details.role}`),
      feature: details.key && t(`modules.${details.key}`),
    },
  });
  return { sentence, lines: linesOf(entry).filter(Boolean) };
}
