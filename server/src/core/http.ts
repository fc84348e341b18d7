import { ApiError, createFieldError, ERROR_STATUS } from "@tern/protocol/errors";
import { MAX_JSON_BODY_BYTES } from "@tern/protocol/limits";
import { idSchema } from "@tern/protocol/text";
import type { ErrorRequestHandler, Request } from "express";
import type { Logger } from "pino";
import { convertToApiError } from "./errors";

declare global {
	namespace Express {
		/** Set by `requireAccessToken`. */
		interface Request {
			userId: string;
			sessionId: string;
		}
	}
}

/** Returns the UUID in the path parameter `name`. */
export function parseIdParameter(request: Request, name = "id"): string {
	const { data: id } = idSchema.safeParse(request.params[name]);
	if (!id) throw createFieldError(name, "is not a UUID");
	return id;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
	return (error, _request, response, _next) => {
		const apiError = convertExpressError(error) ?? convertToApiError(error, logger);
		if (response.headersSent) {
			response.destroy();
			return;
		}
		if (apiError.retryAfter) response.set("Retry-After", String(apiError.retryAfter));
		response.status(ERROR_STATUS[apiError.code]).json({ error: apiError.toBody() });
	};
}

/** Express marks a body that it cannot parse with `expose`, and a path that it cannot decode as a URIError. */
function convertExpressError(error: { status?: number; expose?: boolean }): ApiError | undefined {
	if (error instanceof URIError) return createFieldError("path", "is not valid percent-encoding");
	if (!error.expose) return undefined;
	return error.status === 413
		? new ApiError("payload_too_large", `body exceeds maxBytes=${MAX_JSON_BODY_BYTES}`)
		: createFieldError("payload", "is not a JSON object in UTF-8");
}
