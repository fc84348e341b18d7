import { type DestinationStream, type Logger, pino } from "pino";

/** Log an error as `{ error }`. Log only ids, counts and durations beside it. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
	return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Drops the message and properties: database, mail and HTTP clients copy user content into them. */
function serializeError(error: unknown): object {
	if (!(error instanceof Error)) return { name: typeof error };
	return {
		name: error.name,
		code: "code" in error ? error.code : undefined,
		frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+$/gm),
	};
}
