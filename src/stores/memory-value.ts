import type { RecordValue } from "./records";

/** For state that is not JSON, such as media tracks, or whose listeners write other state. */
export function createMemoryValue<Value>(initialValue: Value): RecordValue<Value> {
	const listeners = new Set<() => void>();
	let currentValue = initialValue;
	return {
		get: () => currentValue,
		set(value) {
			if (value === currentValue) return;
			currentValue = value;
			for (const listener of listeners) listener();
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
