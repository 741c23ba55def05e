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
  const [preparations] = useState(() => new Set());
  const [isWaiting, setWaiting] = useState(false);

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

  /** Lets a field finish its work first; `prepare` resolves to whether the form may be sent. */
  function beforeSubmit(prepare) {
    preparations.add(prepare);
    return () => preparations.delete(prepare);
  }

  const checkAndSend = form.handleSubmit((values) => {
    setRefusal(null);
    return run(values);
  });

  async function submit() {
    setWaiting(true);
    const outcomes = await Promise.all([...preparations].map((prepare) => prepare()));
    setWaiting(false);
    if (outcomes.every(Boolean)) await checkAndSend();
  }

  return { ...form, submit, beforeSubmit, refusal, isBusy: isBusy || isWaiting, isDirty };
}
