import { combineSubscriptions } from "@/src/utils/subscriptions";
import type { Persister } from "./persister";
import { createRecordTable, type RecordTable } from "./records";

const HEX_DIGITS = [..."0123456789abcdef"];

export interface ShardedTable<Item> extends RecordTable<Item> {
	/** Resolves when every change made so far is on disk. */
	save(): Promise<void>;
}

/** A table of records with UUIDs, split over 16 stores by their first digit so that each stored value stays small. */
export async function openShardedTable<Item>(persister: Persister, name: string): Promise<ShardedTable<Item>> {
	const stores = await Promise.all(HEX_DIGITS.map((digit) => persister.openStore(`${name}-${digit}`)));
	const shards = stores.map(({ store }) => createRecordTable<Item>(store, name));
	let shardLists: (readonly Item[])[] = [];
	let itemList: Item[] = [];

	function findShard(id: string): RecordTable<Item> | undefined {
		return shards[HEX_DIGITS.indexOf(id.charAt(0))];
	}

	return {
		get: (id) => findShard(id)?.get(id),
		getAll() {
			if (shards.some((shard, index) => shard.getAll() !== shardLists[index])) {
				shardLists = shards.map((shard) => shard.getAll());
				itemList = shardLists.flat();
			}
			return itemList;
		},
		set: (id, item) => findShard(id)?.set(id, item),
		update: (id, changes) => findShard(id)?.update(id, changes),
		delete: (id) => findShard(id)?.delete(id),
		runTransaction(applyChanges) {
			for (const { store } of stores) store.startTransaction();
			try {
				applyChanges();
			} finally {
				for (const { store } of stores) store.finishTransaction();
			}
		},
		subscribe: (listener, id) => combineSubscriptions(...shards.map((shard) => shard.subscribe(listener, id))),
		async save() {
			await Promise.all(stores.map((store) => store.save()));
		},
	};
}
