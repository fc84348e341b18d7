import { useCallback, useSyncExternalStore } from "react";
import type { RecordTable, RecordValue } from "@/src/stores/records";

export function useStoreValue<Value>(value: RecordValue<Value>): Value {
	return useSyncExternalStore(value.subscribe, value.get);
}

/** Re-renders only when this record changes. */
export function useRecord<Item>(table: RecordTable<Item>, id: string | undefined): Item | undefined {
	const subscribeToRecord = useCallback(
		(listener: () => void) => (id ? table.subscribe(listener, id) : () => {}),
		[table, id],
	);
	return useSyncExternalStore(subscribeToRecord, () => (id ? table.get(id) : undefined));
}

export function useRecords<Item>(table: RecordTable<Item>): readonly Item[] {
	return useSyncExternalStore(table.subscribe, table.getAll);
}
