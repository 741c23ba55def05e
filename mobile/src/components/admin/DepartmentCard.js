import { useTranslation } from 'react-i18next';
import { removeApprover } from '../../api/admin';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/overlays';
import { PersonRow } from '../directory/PersonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

export function DepartmentCard({ department, onRename, onAddApprover }) {
  const { t } = useTranslation();
  const { id, name, headcount, approvers } = department;
  const remove = useAction(removeApprover);

  async function askToRemove(person) {
    const isSure = await confirm({
      title: t('staff.departments.askRemove', { person: person.name }),
      message: t('staff.departments.removeNote', { name }),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (isSure) await remove.run({ departmentId: id, employeeId: person.id });
  }

  return (
    <Card flush role="group" aria-label={name}>
      <Row
        title={name}
        detail={t('staff.departments.headcount', { count: headcount })}
        trailing={
          <>
            {headcount > 0 && approvers.length === 0 ? (
              <Pill tone="warning" label={t('staff.departments.noApprover')} />
            ) : null}
            <IconButton
              icon="pencil-outline"
              label={t('staff.departments.renameOne', { name })}
              onPress={onRename}
            />
          </>
        }
      />
      {approvers.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          trailing={
            <IconButton
              icon="close"
              tone="quiet"
              label={t('directory.removePerson', { name: person.name })}
              onPress={() => askToRemove(person)}
            />
          }
        />
      ))}
      <Row
        icon="plus"
        tone="link"
        title={t('staff.departments.addApprover')}
        onPress={onAddApprover}
      />
    </Card>
  );
}
