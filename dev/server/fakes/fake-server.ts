/** A local server that speaks an external system's protocol, so that the production adapter is what runs. */
export interface FakeServer {
	/** The configuration variables that point the production adapter at this fake. */
	environment: Record<string, string>;
	stop(): Promise<void> | void;
}
