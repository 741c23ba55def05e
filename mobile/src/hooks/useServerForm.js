import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/**
 * react-hook-form, checked by the same schema as the route and sent through `useAction`.
 * A refusal shows beside the field that it names, or else as `refusal` above the button.
 * `onDone(result)` runs once the form counts as saved, so it may leave the screen.
 */
export function useServerForm({ schema, defaultValues, send, onDone, mode = 'onTouched' }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode });
  const [refusal, setRefusal] = useState(null);
  const [saved, setSaved] = useState(null);
  const announced = useRef(null);

  const { run, isBusy } = useAction(
    async (values, options) => {
      const result = await send(values, options);
      form.reset(form.getValues());
      setSaved({ result });
    },
    {
      onError(error) {
        const isBesideField = error.field && form.getValues(error.field) !== undefined;
        if (isBesideField)
          form.setError(error.field, { message: error.message }, { shouldFocus: true });
        else setRefusal(error);
      },
    },
  );

  const { isDirty } = form.formState;
  useEffect(() => {
    if (isDirty || announced.current === saved) return;
    announced.current = saved;
    onDone?.(saved.result);
  });

  const submit = form.handleSubmit((values) => {
    setRefusal(null);
    return run(values);
  });
  return { ...form, submit, refusal, isBusy, isDirty };
}
