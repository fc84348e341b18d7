import type { Clock } from "@tern/server/core/clock";

/** Runs with the system clock, at an offset. */
export interface AdjustableClock extends Clock {
	advanceSeconds(seconds: number): void;
	reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
	let offsetMs = 0;
	return {
		now: () => new Date(Date.now() + offsetMs),
		advanceSeconds(seconds) {
			offsetMs += seconds * 1000;
		},
		reset() {
			offsetMs = 0;
		},
	};
}
