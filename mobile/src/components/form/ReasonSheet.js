import { useServerForm } from '../../hooks/useServerForm';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/**
 * Asks why, for a step that takes something back or away. `schema` has the one text field, `field`
 * holds that TextField's props, and `children` say what the step will do.
 */
export function ReasonSheet({
  title,
  submitLabel = title,
  schema,
  field,
  send,
  onClose,
  children,
}) {
  const [name] = Object.keys(schema.shape);
  const form = useServerForm({ schema, defaultValues: { [name]: '' }, send, onDone: onClose });
  return (
    <FormSheet
      form={form}
      title={title}
      submit={{ label: submitLabel, destructive: true }}
      onClose={onClose}
    >
      {children}
      <TextField form={form} name={name} {...field} />
    </FormSheet>
  );
}
