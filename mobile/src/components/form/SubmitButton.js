import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Submits a `useServerForm`, with its refusal above. */
export function SubmitButton({ form, ...button }) {
  return (
    <>
      <Notice tone="error" message={form.refusal?.message} />
      <Button busy={form.isBusy} onPress={form.submit} {...button} />
    </>
  );
}
