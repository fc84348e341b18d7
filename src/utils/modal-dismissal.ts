/** While a native modal closes, iOS refuses to present anything else and Android ignores a request for the keyboard. */
export const MODAL_DISMISSAL_MS = 250;

let dismissedAtMs = Number.NEGATIVE_INFINITY;

export function recordModalDismissal(): void {
	dismissedAtMs = performance.now();
}

/** Calls `callback` at once unless a modal is closing. Returns a function that cancels the call. */
export function runAfterModalDismissal(callback: () => void): (() => void) | undefined {
	const remainingMs = dismissedAtMs + MODAL_DISMISSAL_MS - performance.now();
	if (remainingMs <= 0) return void callback();
	const timer = setTimeout(callback, remainingMs);
	return () => clearTimeout(timer);
}
