const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;

/** Loudness from 0 to 1 with the rhythm of speech. */
export function getVoiceLevel(seconds: number): number {
	return Math.abs(Math.sin(seconds * 5.3) * (0.6 + 0.4 * Math.sin(seconds * 1.3)));
}

/** A hummed tune as 8-bit mono WAV, for seed data, tests and the fake microphone. */
export function createVoiceWav(durationMs: number): Uint8Array<ArrayBuffer> {
	const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
	const bytes = new Uint8Array(HEADER_BYTES + sampleCount);
	const header = new DataView(bytes.buffer);
	bytes.set(new TextEncoder().encode("RIFF    WAVEfmt                     data"));
	header.setUint32(4, bytes.length - 8, true);
	header.setUint32(16, 16, true); // Format chunk size
	header.setUint16(20, 1, true); // PCM
	header.setUint16(22, 1, true); // Channel count
	header.setUint32(24, SAMPLE_RATE, true);
	header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
	header.setUint16(32, 1, true); // Bytes per sample
	header.setUint16(34, 8, true); // Bits per sample
	header.setUint32(40, sampleCount, true);
	for (let index = 0; index < sampleCount; index++) {
		const seconds = index / SAMPLE_RATE;
		const phase = 2 * Math.PI * (220 * seconds + 12 * Math.sin(seconds * 2));
		bytes[HEADER_BYTES + index] = 128 + 40 * getVoiceLevel(seconds) * Math.sin(phase);
	}
	return bytes;
}
