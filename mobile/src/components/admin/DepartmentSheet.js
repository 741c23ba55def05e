import { departmentInput } from '@companion/rules/people/schemas';
import { useTranslation } from 'react-i18next';
import { saveDepartment } from '../../api/admin';
import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Names a new department, or renames one that has an `id`. */
export function DepartmentSheet({ department: { id, name = '' }, onClose }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: departmentInput,
    defaultValues: { name },
    send: (details, options) => saveDepartment(id, details, options),
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(id ? 'staff.departments.rename' : 'staff.departments.add')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('staff.fields.name')}
        note={id && t('staff.departments.renameNote')}
      />
    </FormSheet>
  );
}
