const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 30;
const NOTE_SECONDS = 0.3;
const PENTATONIC_SEMITONES = [0, 3, 5, 7, 10, 12, 15];
const HEADER_BYTE_COUNT = 44;

/** Returns a 16-bit mono WAV file of a melody that depends on `seed`. */
export function createPreviewAudio(seed: number): Buffer {
  const sampleCount = SAMPLE_RATE * DURATION_SECONDS;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount * 2);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per sample
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(sampleCount * 2, 40);

  for (let index = 0; index < sampleCount; index++) {
    const noteIndex = Math.floor(index / SAMPLE_RATE / NOTE_SECONDS);
    const noteTime = index / SAMPLE_RATE - noteIndex * NOTE_SECONDS;
    const degree = (seed + (noteIndex % 8) ** 2) % PENTATONIC_SEMITONES.length;
    const frequency = 220 * 2 ** (PENTATONIC_SEMITONES[degree] / 12);
    const amplitude = 8_000 * Math.exp(-12 * noteTime);
    file.writeInt16LE(
      Math.round(amplitude * Math.sin(2 * Math.PI * frequency * noteTime)),
      HEADER_BYTE_COUNT + index * 2,
    );
  }
  return file;
}
