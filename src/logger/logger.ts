import { ApiError } from "@tern/protocol/errors";

type LogLevel = "info" | "warn" | "error";

/** Ids, counts and durations. Never user content. */
type LogData = { error?: unknown } & Record<string, unknown>;

type Logger = Record<LogLevel, (event: string, data?: LogData) => void>;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Lets through only values that cannot hold user content, whatever the caller passed. */
function redactValue(value: unknown): string | number | boolean {
	if (typeof value === "number" || typeof value === "boolean") return value;
	if (typeof value === "string" && UUID.test(value)) return value;
	if (value instanceof ApiError) return value.code;
	if (value instanceof Error) return value.name;
	return "[redacted]";
}

/** `event` is a fixed phrase; variable parts go in `data`. */
export function getModuleLogger(moduleName: string): Logger {
	function writeEntry(level: LogLevel, event: string, data: LogData = {}): void {
		const entries = Object.entries(data).map(([key, value]) => [key, redactValue(value)]);
		console[level](`[${moduleName}] ${event}`, Object.fromEntries(entries));
	}
	return {
		info: (event, data) => writeEntry("info", event, data),
		warn: (event, data) => writeEntry("warn", event, data),
		error: (event, data) => writeEntry("error", event, data),
	};
}
