import { PHOTO_EDGE } from '@companion/rules/media/limits';

const POSTER_EDGE = 800;

// expo-image-manipulator's web build resizes in JavaScript, which holds the page for seconds.
async function drawJpeg(picture, size, edge) {
  const scale = Math.min(1, edge / Math.max(size.width, size.height));
  const [width, height] = [size.width, size.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.85));
  return { uri: URL.createObjectURL(blob), size: blob.size, width, height };
}

function when(video, event) {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.addEventListener('error', reject, { once: true });
  });
}

/** A video that a browser recorded has no stated length; the server then measures it. */
export function secondsOf({ duration }) {
  return Number.isFinite(duration) ? duration : undefined;
}

export async function preparePhoto({ uri, file }) {
  URL.revokeObjectURL(uri);
  const bitmap = await createImageBitmap(file);
  return drawJpeg(bitmap, bitmap, PHOTO_EDGE).finally(() => bitmap.close());
}

async function lookInto(uri) {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  await when(video, 'loadedmetadata');
  video.currentTime = 0.1;
  await when(video, 'seeked');

  const size = { width: video.videoWidth, height: video.videoHeight };
  const poster = await drawJpeg(video, size, POSTER_EDGE);
  return { ...size, durationSec: secondsOf(video), posterUri: poster.uri };
}

/** A browser sends the video as it is. One that it cannot decode is left to the server to judge. */
export async function prepareVideo({ uri, file }) {
  return { uri, type: file.type, size: file.size, ...(await lookInto(uri).catch(() => ({}))) };
}
