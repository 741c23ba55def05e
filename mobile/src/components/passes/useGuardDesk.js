import { isPassCode, normaliseCode } from '@companion/rules/passes/codes';
import { useState } from 'react';
import { lookUpPass, recordStep } from '../../api/passes';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';

/**
 * The pass in front of the guard. `scan` is null while waiting for one, and otherwise
 * `{ code, pass?, recorded?, error? }`: with neither a pass nor an error, it is being looked up.
 */
export function useGuardDesk() {
  const [scan, setScan] = useState(null);
  const update = (changes) => setScan((current) => current && { ...current, ...changes });
  const onError = (error) => update({ error });

  const lookup = useAction(async (code) => update({ pass: await lookUpPass(code) }), { onError });
  const recording = useAction(
    async ({ code, step }, options) =>
      update({ pass: await recordStep(code, step, options), recorded: step, error: null }),
    { onError },
  );

  function read(text) {
    const code = normaliseCode(text);
    if (!isPassCode(code)) {
      setScan({ code, error: { isRefusal: true, message: t('passes.guard.notAPass') } });
      return;
    }
    setScan({ code });
    lookup.run(code);
  }

  return {
    scan,
    read,
    record: () => recording.run({ code: scan.code, step: scan.pass.verdict.step }),
    clear: () => setScan(null),
    isBusy: lookup.isBusy || recording.isBusy,
  };
}
