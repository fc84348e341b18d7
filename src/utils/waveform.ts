import { MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from "@tern/protocol/media";
import { mean } from "es-toolkit/math/mean";

/** Resamples loudness readings to `WAVEFORM_LENGTH` bars, scaled so that the loudest is at full height. */
export function createWaveform(levels: number[]): number[] {
	const step = levels.length / WAVEFORM_LENGTH;
	const bars = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
		mean(levels.slice(Math.floor(index * step), Math.ceil((index + 1) * step))),
	);
	const peak = Math.max(...bars);
	return bars.map((bar) => (peak > 0 ? Math.round((bar / peak) * MAX_WAVEFORM_LEVEL) : 0));
}
