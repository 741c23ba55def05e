import { CATEGORIES } from '@companion/rules/pantry/orders';
import { menuItemInput } from '@companion/rules/pantry/schemas';
import { useTranslation } from 'react-i18next';
import { removeMenuItem, saveMenuItem } from '../../api/pantry';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { confirm } from '../../stores/overlays';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';

export function MenuItemSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { id, name = '', category = 'tea', points = 1, available = true } = item;
  const remove = useAction(removeMenuItem);
  const form = useServerForm({
    schema: menuItemInput,
    defaultValues: { name, category, points, available },
    send: (values, options) => saveMenuItem(id, values, options),
    onDone: onClose,
  });

  async function askToRemove() {
    const isConfirmed = await confirm({
      title: t('pantry.manage.removeTitle', { name }),
      message: t('pantry.manage.removeMessage'),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (isConfirmed && (await remove.run(id))) onClose();
  }

  return (
    <FormSheet form={form} title={id ? name : t('pantry.manage.newItem')} onClose={onClose}>
      <TextField form={form} name="name" label={t('pantry.manage.name')} />
      <ChoiceField
        form={form}
        name="category"
        label={t('pantry.manage.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`pantry.categories.${value}`) }))}
      />
      <TextField form={form} name="points" label={t('pantry.manage.pointsField')} numeric />
      <SwitchField form={form} name="available" label={t('pantry.manage.available')} />
      {id ? (
        <Button kind="text" destructive label={t('actions.remove')} onPress={askToRemove} />
      ) : null}
    </FormSheet>
  );
}
