/** The state behind readiness and graceful shutdown. */
export interface Lifecycle {
	isDatabaseConnected: boolean;
	isStopping: boolean;
	/** Socket events and presence updates in progress. Shutdown waits for them. */
	pendingTaskCount: number;
}

export function isReady({ isDatabaseConnected, isStopping }: Lifecycle): boolean {
	return isDatabaseConnected && !isStopping;
}
