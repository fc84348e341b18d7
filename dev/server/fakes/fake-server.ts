/** A local server that speaks an external system's protocol, so that the production adapter is what runs. */
export interface FakeServer {
	/** The configuration variables that point the production adapter at this fake. */
	environment: Record<string, string>;
	/** When the developer sets this variable, it selects a real system and none of `environment` applies. */
	overrideVariable?: string;
	stop(): Promise<void> | void;
}
