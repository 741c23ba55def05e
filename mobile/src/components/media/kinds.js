import { t } from '../../i18n/translate';

export const KIND_ICONS = {
  image: 'image-outline',
  video: 'video-outline',
  voice: 'microphone-outline',
  document: 'file-document-outline',
};

export function isVisual({ kind }) {
  return kind === 'image' || kind === 'video';
}

export function formatLength(seconds = 0) {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

function formatSize(bytes) {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000
    ? t('media.sizes.kilobytes', { size: kilobytes })
    : t('media.sizes.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}

/** Such as "PDF · 1.2 MB". */
export function describeFile({ name, size }) {
  const extension = /\.(\w+)$/.exec(name)?.[1].toUpperCase();
  return [extension, size && formatSize(size)].filter(Boolean).join(' · ');
}

/** The name of the control that opens a file. */
export function openingLabel({ kind, name, durationSec }) {
  const key = isVisual({ kind }) ? kind : 'document';
  return t(`media.open.${key}`, { name, duration: formatLength(durationSec) });
}

export function describeUpload({ progress = 0 }) {
  return t('media.upload.percent', { percent: Math.round(progress * 100) });
}
