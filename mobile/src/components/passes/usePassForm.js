import { MINUTE } from '@companion/rules/common/durations';
import { calendarDate } from '@companion/rules/common/fields';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { createPass } from '../../api/passes';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { serverNow } from '../../stores/account';

const QUARTER = 15 * MINUTE;
const TIME_TO_FILL_IN = 5 * MINUTE;

/**
 * A form that creates a pass and then opens it. `defaultsAt(start, calendar)` fills it for the
 * coming quarter hour. `toInput(values, calendar)` makes the request, which is also returned as
 * `draft` while typing, so that the times can be checked at once.
 */
export function usePassForm(kind, { schema, defaultsAt, toInput }) {
  const { calendar } = useOffice();
  const [start] = useState(() => Math.ceil((serverNow() + TIME_TO_FILL_IN) / QUARTER) * QUARTER);
  const form = useServerForm({
    schema,
    defaultValues: defaultsAt(start, calendar),
    send: (values, options) => createPass(kind, toInput(values, calendar), options),
    onDone: ({ id }) => router.replace(`/${kind}-passes/${id}`),
  });
  const values = useWatch({ control: form.control });
  const hasDate = calendarDate.safeParse(values.date).success;
  return { form, draft: hasDate ? toInput(values, calendar) : {} };
}
