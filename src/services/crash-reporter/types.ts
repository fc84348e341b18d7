/** Everything passed to it leaves the phone, so only the logger calls the `record` methods. */
export interface CrashReporter {
	/** `unavailable` in a build without Firebase configuration files. */
	getStatus(): "enabled" | "disabled" | "unavailable";
	/** The choice outlives restarts and sign-out. */
	setEnabled(isEnabled: boolean): Promise<void>;
	/** Adds a line to the log that accompanies the next report. */
	recordLogLine(line: string): void;
	/** Queues a report on disk until it can be sent. */
	recordError(error: Error): void;
}
