import { DOCUMENT_TYPES, MAX_SECONDS } from '@companion/rules/media/limits';
import { getDocumentAsync } from 'expo-document-picker';
import {
  UIImagePickerControllerQualityType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from '../i18n/translate';
import { MediaProblem, prepareEach, toDocument, toPhoto, toVideo } from './localFiles';

// Each picker resolves to a list of local files, which is empty when the person backs out.
// `onChosen` is called once they have chosen, as preparing the files begins.

async function allowCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new MediaProblem(t('media.permission.camera'), 'camera');
}

async function collect(picking, prepare, { limit, onChosen }) {
  const { assets } = await picking.catch(() => {
    throw new MediaProblem(t('media.errors.picker'));
  });
  if (!assets?.length) return [];
  onChosen?.();
  return prepareEach(assets, prepare, limit);
}

async function fromSource(source, request, prepare, options) {
  // The gallery needs no permission: the system's picker hands over only what is chosen.
  if (source === 'camera') await allowCamera();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return collect(launch(request), prepare, options);
}

export function pickPhotos({ source, limit = 1, onChosen }) {
  const request = {
    mediaTypes: ['images'],
    allowsMultipleSelection: source !== 'camera' && limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  };
  return fromSource(source, request, toPhoto, { limit, onChosen });
}

export function pickVideo({ source, onChosen }) {
  const request = {
    mediaTypes: ['videos'],
    videoMaxDuration: MAX_SECONDS.video,
    videoQuality: UIImagePickerControllerQualityType.IFrame1280x720,
    shouldDownloadFromNetwork: true,
  };
  return fromSource(source, request, toVideo, { onChosen });
}

export function pickDocuments({
  types = Object.values(DOCUMENT_TYPES),
  multiple,
  ...options
} = {}) {
  const request = { type: types, multiple: Boolean(multiple), base64: false };
  return collect(getDocumentAsync(request), toDocument, options);
}
