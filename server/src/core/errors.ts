import { ApiError } from "@tern/protocol/errors";
import type { Logger } from "pino";
import { ZodError } from "zod";

const MAX_REPORTED_FIELDS = 10;

/** Returns what the client may know about `error`, and logs it when it is unexpected. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
	if (error instanceof ApiError) return error;
	if (error instanceof ZodError) {
		// A union reports no field of its own, so its first alternative names them.
		const entries = error.issues
			.flatMap((issue) => (issue.code === "invalid_union" && issue.path.length === 0 && issue.errors[0]) || issue)
			.slice(0, MAX_REPORTED_FIELDS)
			.map((issue) => [issue.path.join(".") || "payload", issue.message]);
		const message = entries.map((entry) => entry.join(": ")).join("; ");
		return new ApiError("invalid_input", message, { fields: Object.fromEntries(entries) });
	}
	logger.error({ error }, "request failed");
	return new ApiError("internal_error", "internal server error");
}
