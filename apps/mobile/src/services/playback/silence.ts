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
  tag(8, 'WAVEfmt ');
  tag(36, 'data');
  const words = {
    4: bytes.length - 8,
    16: 16,
    20: 0x1_0001,
    24: SAMPLE_RATE,
    28: SAMPLE_RATE,
    32: 0x8_0001,
    40: samples,
  };
  for (const [offset, value] of Object.entries(words)) view.setUint32(Number(offset), value, true);
  return bytes;
}
