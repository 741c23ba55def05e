import { create } from 'zustand';
import { t } from '../i18n/translate';
import { whileSignedIn } from './account';

const NONE = { toast: null, question: null };

export const useOverlays = create(() => NONE);

whileSignedIn(() => () => useOverlays.setState(NONE));

/** A line at the foot of the screen. `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  useOverlays.setState({ toast: { message, action } });
}

/** Asks `{ title, message, confirmLabel, cancelLabel?, destructive? }`; resolves to the answer. */
export function confirm(question) {
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      useOverlays.setState({ question: null });
      resolve(isConfirmed);
    }
    useOverlays.getState().question?.answer(false);
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** The question to ask before typed text is lost. */
export function confirmDiscard() {
  return confirm({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('forms.discard'),
    cancelLabel: t('forms.keepEditing'),
    destructive: true,
  });
}
