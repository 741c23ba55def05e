import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import { AudioBufferSource, BufferTarget, Mp3OutputFormat, Output } from 'mediabunny';

registerMp3Encoder();

export async function encodeMp3(audioBuffer) {
  const output = new Output({ format: new Mp3OutputFormat(), target: new BufferTarget() });
  const track = new AudioBufferSource({ codec: 'mp3', bitrate: 48_000 });
  output.addAudioTrack(track);
  await output.start();
  await track.add(audioBuffer);
  await output.finalize();
  return output.target.buffer;
}
