import { ApiError } from "@tern/protocol/errors";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const STACK_FRAME = /^\s+at /;

/** Lets through only values that cannot hold user content, whatever the caller passed. */
export function redactValue(value: unknown): string | number | boolean {
	if (typeof value === "number" || typeof value === "boolean") return value;
	if (typeof value === "string" && UUID.test(value)) return value;
	if (value instanceof ApiError) return value.code;
	if (value instanceof Error) return value.name;
	return "[redacted]";
}

/** A stack starts with the message, whose lines can resemble frames. */
function listStackFrames({ stack = "", message }: Error): string[] {
	const messageLineCount = message.split("\n").length;
	return stack
		.split("\n")
		.slice(messageLineCount)
		.filter((line) => STACK_FRAME.test(line));
}

/** Keeps the type and stack frames of `error`. Its message, which can quote user content, is replaced by `event`. */
export function redactError(error: unknown, event: string): Error {
	if (!(error instanceof Error)) return new Error(event);
	const redactedError = new Error(`${event}: ${redactValue(error)}`);
	redactedError.stack = [String(redactedError), ...listStackFrames(error)].join("\n");
	return redactedError;
}
