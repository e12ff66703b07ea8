const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;

export const SILENCE_MS = 60_000;

/** A WAV file of 8-bit mono silence. */
export function silentWav(): Uint8Array<ArrayBuffer> {
  const samples = (SAMPLE_RATE * SILENCE_MS) / 1000;
  const bytes = new Uint8Array(HEADER_BYTES + samples).fill(0x80, HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const tag = (offset: number, text: string) => bytes.set(new TextEncoder().encode(text), offset);
  tag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The format's length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE, true); // Bytes a second
  view.setUint16(32, 1, true); // Bytes a sample
  view.setUint16(34, 8, true); // Bits a sample
  tag(36, 'data');
  view.setUint32(40, samples, true);
  return bytes;
}
