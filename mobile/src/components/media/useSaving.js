import { useState } from 'react';
import { saveMedia } from '../../stores/media';

export function useSaving(media) {
  const [isSaving, setSaving] = useState(false);
  async function save() {
    if (isSaving) return;
    setSaving(true);
    await saveMedia(media);
    setSaving(false);
  }
  return { save, isSaving };
}
