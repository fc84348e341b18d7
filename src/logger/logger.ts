import { mapValues } from "es-toolkit/object/mapValues";
import type { CrashReporter } from "@/src/services/crash-reporter/types";
import { redactError, redactValue } from "./redaction";

const MAX_RECENT_LINES = 500;

type LogLevel = "info" | "warn" | "error";

/** Ids, counts and durations. Never user content. */
type LogData = { error?: unknown } & Record<string, unknown>;

type Logger = Record<LogLevel, (event: string, data?: LogData) => void>;

const recentLines: string[] = [];
let crashReporter: CrashReporter | undefined;

/** From now on, each `error` entry becomes a crash report. Reports get events without their data. */
export function setCrashReporter(reporter: CrashReporter): void {
	crashReporter = reporter;
}

/** The latest redacted entries since launch, oldest first. */
export function listRecentLogLines(): readonly string[] {
	return recentLines;
}

/** `event` is a fixed phrase; variable parts go in `data`. */
export function getModuleLogger(moduleName: string): Logger {
	function writeEntry(level: LogLevel, event: string, data: LogData = {}): void {
		const label = `[${moduleName}] ${event}`;
		const redactedData = mapValues(data, redactValue);
		console[level](label, redactedData);

		recentLines.push(`${new Date().toISOString()} ${level} ${label} ${JSON.stringify(redactedData)}`);
		if (recentLines.length > MAX_RECENT_LINES) recentLines.shift();

		if (level === "error") crashReporter?.recordError(redactError(data.error, label));
		else crashReporter?.recordLogLine(label);
	}
	return {
		info: (event, data) => writeEntry("info", event, data),
		warn: (event, data) => writeEntry("warn", event, data),
		error: (event, data) => writeEntry("error", event, data),
	};
}
