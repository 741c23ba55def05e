import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Android's sheet takes a file or text but not both, so there the text has a button of its own. */
export const sharesTextApart = Platform.OS === 'android';

/** Opens the share sheet with a picture of `view`, and `text`. Resolves to `shared`. */
export async function sharePicture(view, { name, title, text }) {
  const path = await captureRef(view, { format: 'png', fileName: name });
  const url = path.startsWith('file://') ? path : `file://${path}`;
  if (sharesTextApart) await shareAsync(url, { mimeType: 'image/png', dialogTitle: title });
  else await Share.share({ url, message: text }, { subject: title });
  return 'shared';
}

export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { dialogTitle: title });
}
