import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addApprover } from '../../api/admin';
import { DepartmentCard } from '../../components/admin/DepartmentCard';
import { DepartmentSheet } from '../../components/admin/DepartmentSheet';
import { PeoplePicker } from '../../components/directory/PeoplePicker';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { departmentsQuery } from '../../stores/admin';

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const departments = useQuery(departmentsQuery);
  const [named, setNamed] = useState(null);
  const [staffed, setStaffed] = useState(null);
  const add = useAction(addApprover);

  function choose(person) {
    setStaffed(null);
    add.run({ departmentId: staffed.id, employeeId: person.id });
  }

  return (
    <Screen
      footer={
        <Button kind="outlined" label={t('staff.departments.add')} onPress={() => setNamed({})} />
      }
    >
      <QueryList
        cards
        query={departments}
        header={<Text tone="quiet">{t('staff.departments.intro')}</Text>}
        renderItem={(department) => (
          <DepartmentCard
            department={department}
            onRename={() => setNamed(department)}
            onAddApprover={() => setStaffed(department)}
          />
        )}
      />
      {named ? <DepartmentSheet department={named} onClose={() => setNamed(null)} /> : null}
      {staffed ? (
        <Sheet
          tall
          title={t('staff.departments.approverFor', { name: staffed.name })}
          onClose={() => setStaffed(null)}
        >
          <PeoplePicker excludedIds={staffed.approverIds} onPick={choose} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
