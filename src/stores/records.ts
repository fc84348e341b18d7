import type { Store } from "tinybase/store";
import type { Unsubscribe } from "@/src/utils/subscriptions";

const JSON_CELL = "json";

/**
 * A typed view of a TinyBase table whose rows each hold one record as JSON, so that the wire types
 * are also the stored types. An unchanged record keeps its identity, which lets React skip its row.
 */
export interface RecordTable<Item> {
	get(id: string): Item | undefined;
	getAll(): readonly Item[];
	set(id: string, item: Item): void;
	/** Does nothing when there is no such record. */
	update(id: string, changes: Partial<Item>): void;
	delete(id: string): void;
	/** Notifies listeners once, after all of `applyChanges`. */
	runTransaction(applyChanges: () => void): void;
	/** Listens to the record `id`, or to the whole table. A listener must not write to the same store. */
	subscribe(listener: () => void, id?: string): Unsubscribe;
}

/** A typed view of one TinyBase value. */
export interface RecordValue<Value> {
	get(): Value;
	set(value: Value): void;
	subscribe(listener: () => void): Unsubscribe;
}

export function createRecordTable<Item>(store: Store, tableId: string): RecordTable<Item> {
	const parsedItems = new Map<string, Item>();
	let itemList: Item[] | undefined;
	for (const id of store.getRowIds(tableId))
		parsedItems.set(id, JSON.parse(String(store.getCell(tableId, id, JSON_CELL))));

	function setItem(id: string, item: Item): void {
		const json = JSON.stringify(item);
		if (json === store.getCell(tableId, id, JSON_CELL)) return;
		parsedItems.set(id, item);
		itemList = undefined;
		store.setCell(tableId, id, JSON_CELL, json);
	}

	return {
		get: (id) => parsedItems.get(id),
		getAll() {
			itemList ??= [...parsedItems.values()];
			return itemList;
		},
		set: setItem,
		update(id, changes) {
			const item = parsedItems.get(id);
			if (item) setItem(id, { ...item, ...changes });
		},
		delete(id) {
			if (!parsedItems.delete(id)) return;
			itemList = undefined;
			store.delRow(tableId, id);
		},
		runTransaction: (applyChanges) => store.transaction(applyChanges),
		subscribe(listener, id) {
			const listenerId = id
				? store.addRowListener(tableId, id, () => listener())
				: store.addTableListener(tableId, () => listener());
			return () => store.delListener(listenerId);
		},
	};
}

export function createRecordValue<Value>(store: Store, valueId: string, initialValue: Value): RecordValue<Value> {
	let parsedValue: Value = store.hasValue(valueId) ? JSON.parse(String(store.getValue(valueId))) : initialValue;
	return {
		get: () => parsedValue,
		set(value) {
			const json = JSON.stringify(value);
			if (json === store.getValue(valueId)) return;
			parsedValue = value;
			store.setValue(valueId, json);
		},
		subscribe(listener) {
			const listenerId = store.addValueListener(valueId, () => listener());
			return () => store.delListener(listenerId);
		},
	};
}
