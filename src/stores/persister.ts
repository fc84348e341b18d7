import { Mutex } from "async-mutex";
import { type Content, createStore, type Store } from "tinybase/store";
import { getModuleLogger } from "@/src/logger/logger";
import type { EncryptedStorage } from "./encrypted-storage";

const logger = getModuleLogger("persister");
const AUTOSAVE_DELAY_MS = 300;

interface StoreOptions {
	/** Entry N converts schema version N + 1 to N + 2. Append one whenever a released record type changes. */
	migrations?: ((content: Content) => Content)[];
	/** Chooses what to save, when that is less than the whole store. */
	selectContent?: (store: Store) => Content;
}

export interface PersistedStore {
	store: Store;
	/** Resolves when every change made so far is on disk. */
	save(): Promise<void>;
	/** Stops saving, after any write in progress. */
	close(): Promise<void>;
}

/** Opens TinyBase stores that save themselves shortly after each change. */
export interface Persister {
	/** Rejects, and leaves the stored bytes alone, when they cannot be read. */
	openStore(name: string, options?: StoreOptions): Promise<PersistedStore>;
	/** For a store that holds only copies of server data. An unreadable one is logged and starts empty. */
	openCacheStore(name: string, options?: StoreOptions): Promise<PersistedStore>;
	deleteStore(name: string): Promise<void>;
	listStoreNames(): Promise<string[]>;
	saveAllStores(): Promise<void>;
	close(): Promise<void>;
}

async function loadStore(storage: EncryptedStorage, name: string, { migrations = [] }: StoreOptions): Promise<Store> {
	const json = await storage.readText(name);
	if (json === undefined) return createStore();
	const { schemaVersion, content }: { schemaVersion: number; content: Content } = JSON.parse(json);
	if (schemaVersion > migrations.length + 1) {
		throw new RangeError(`Store "${name}" has schemaVersion=${schemaVersion}, newer than ${migrations.length + 1}`);
	}
	return createStore().setContent(
		migrations.slice(schemaVersion - 1).reduce((current, migrate) => migrate(current), content),
	);
}

function startAutosave(storage: EncryptedStorage, name: string, store: Store, options: StoreOptions): PersistedStore {
	const schemaVersion = (options.migrations?.length ?? 0) + 1;
	const writeMutex = new Mutex();
	let isDirty = false;
	let isClosed = false;
	let timer: ReturnType<typeof setTimeout> | undefined;

	async function writeChanges(): Promise<void> {
		clearTimeout(timer);
		timer = undefined;
		if (!isDirty || isClosed) return;
		isDirty = false;
		try {
			const content = options.selectContent?.(store) ?? store.getContent();
			await storage.writeText(name, JSON.stringify({ schemaVersion, content }));
		} catch (error) {
			isDirty = true;
			throw error;
		}
	}

	function saveStore(): Promise<void> {
		return writeMutex.runExclusive(writeChanges);
	}

	function scheduleSave(): void {
		if (isClosed) return;
		isDirty = true;
		timer ??= setTimeout(
			() => saveStore().catch((error) => logger.error("autosave failed", { error })),
			AUTOSAVE_DELAY_MS,
		);
	}

	store.addTablesListener(scheduleSave);
	store.addValuesListener(scheduleSave);
	return {
		store,
		save: saveStore,
		close() {
			isClosed = true;
			clearTimeout(timer);
			return writeMutex.waitForUnlock();
		},
	};
}

export function createPersister(storage: EncryptedStorage): Persister {
	const openStores = new Map<string, PersistedStore>();
	let isClosed = false;

	async function openStore(name: string, options: StoreOptions = {}): Promise<PersistedStore> {
		const store = await loadStore(storage, name, options);
		if (isClosed) throw new Error(`Cannot open store "${name}": the persister is closed`);
		const persistedStore = startAutosave(storage, name, store, options);
		openStores.set(name, persistedStore);
		return persistedStore;
	}

	async function deleteStore(name: string): Promise<void> {
		await openStores.get(name)?.close();
		openStores.delete(name);
		if (!isClosed) await storage.deleteText(name);
	}

	return {
		openStore,
		async openCacheStore(name, options) {
			try {
				return await openStore(name, options);
			} catch (error) {
				logger.error("rebuilding unreadable store", { name, error });
				await deleteStore(name);
				return openStore(name, options);
			}
		},
		deleteStore,
		listStoreNames: storage.listNames,
		async saveAllStores() {
			await Promise.all([...openStores.values()].map((store) => store.save()));
		},
		async close() {
			isClosed = true;
			await Promise.all([...openStores.values()].map((store) => store.close()));
		},
	};
}
