import { MAX_SECONDS } from '@companion/rules/media/limits';
import { File } from 'expo-file-system';
import { deleteAll } from './folders';

/** The recorder keeps the limit itself too, in case JavaScript is busy at that moment. */
export function beginRecording(recorder) {
  recorder.record({ forDuration: MAX_SECONDS.voice });
}

export async function toVoiceFile(uri) {
  return { uri, name: 'voice-note.m4a', type: 'audio/mp4', size: new File(uri).size };
}

export function discardRecording(uri) {
  deleteAll(new File(uri));
}
