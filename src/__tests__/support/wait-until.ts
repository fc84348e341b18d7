import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 30_000;

/** Repeats `runAssertion` until it stops throwing. */
export async function waitUntil(runAssertion) {
	const deadline = performance.now() + TIMEOUT_MS;
	for (;;) {
		try {
			return await runAssertion();
		} catch (error) {
			if (performance.now() > deadline) throw error;
			await setTimeout(15);
		}
	}
}
