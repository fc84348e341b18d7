import type { QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import type { AppSocket } from "@/src/api/socket";
import type { TokenManager } from "@/src/api/token-manager";
import type { Services } from "@/src/services/types";
import type { ClientStores } from "@/src/stores/client-stores";
import type { SyncQueue } from "@/src/sync/sync-queue";

/** One signed-in device. Actions take it as their first parameter. */
export interface AppClient {
	userId: string;
	services: Services;
	stores: ClientStores;
	tokens: TokenManager;
	api: AxiosInstance;
	socket: AppSocket;
	queryClient: QueryClient;
	syncQueue: SyncQueue;
	/** Closes the connection and stops every timer and write. Stored data stays. */
	stop(): Promise<void>;
}
