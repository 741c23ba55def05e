const TONES = {
  neutral: { text: 'quiet', fill: 'field', icon: 'information-outline' },
  info: { text: 'onSelected', fill: 'selected', icon: 'information-outline' },
  success: { text: 'success', fill: 'successTint', icon: 'check-circle-outline' },
  warning: { text: 'warning', fill: 'warningTint', icon: 'alert-outline' },
  error: { text: 'error', fill: 'errorTint', icon: 'alert-circle-outline' },
};

/** The colour keys and icon of `neutral`, `info`, `success`, `warning` or `error`. */
export function lookOf(tone) {
  return TONES[tone];
}
