import { MAX_FILE_BYTES, inMegabytes } from '@companion/rules/imports/limits';
import { useEffect, useState } from 'react';
import { ApiError } from '../api/http';
import { importFile, previewFile } from '../api/imports';
import { releasePickedFile } from '../device/pickedFile';
import { t } from '../i18n/translate';
import { useAction } from './useAction';

/**
 * One file's way from chosen to previewed to imported. `choices` are the answers that shape the
 * preview; the `questions` stay after they are answered, so that an answer can be changed.
 */
export function useFileImport(kind) {
  const [state, setState] = useState({});
  const update = (change) => setState((current) => ({ ...current, ...change }));
  const onError = (error) => update({ error });

  const previewing = useAction(
    async ({ file, choices = {}, questions = [] }) => {
      setState({ file, choices, questions });
      if (file.size > MAX_FILE_BYTES) {
        const message = t('imports.tooLarge', { limit: inMegabytes(MAX_FILE_BYTES) });
        throw new ApiError(413, { code: 'too_large', message });
      }
      const preview = await previewFile(kind, file, choices);
      const fresh = preview.questions.filter(
        ({ key }) => !questions.some((asked) => asked.key === key),
      );
      update({ preview, questions: [...questions, ...fresh] });
    },
    { onError },
  );

  const saving = useAction(
    async ({ file, choices }, options) => {
      update({ error: undefined });
      setState({ outcome: await importFile(kind, file, choices, options) });
    },
    // A refusal means that the preview no longer holds.
    { onError: (error) => update(error.isRefusal ? { error, preview: undefined } : { error }) },
  );

  const { file, choices, questions, preview } = state;
  // The file may hold everyone's pay, which must not stay on the phone.
  useEffect(() => file && (() => releasePickedFile(file)), [file]);

  return {
    ...state,
    isReading: previewing.isBusy,
    isSaving: saving.isBusy,
    open: (chosen) => previewing.run({ file: chosen }),
    choose: (change) => previewing.run({ file, questions, choices: { ...choices, ...change } }),
    save: () => saving.run({ file, choices: { ...choices, fingerprint: preview.fingerprint } }),
  };
}
