import { ApiError, type ErrorCode } from "@tern/protocol/errors";
import { t } from "i18next";

export function getErrorCodeText(code: ErrorCode, retryAfterSeconds = 60): string {
	return t(`errors.${code}`, { delay: t("common.minutes", { count: Math.ceil(retryAfterSeconds / 60) }) });
}

/** Returns the sentence that the user sees for any thrown value. */
export function getErrorText(error: unknown): string {
	return error instanceof ApiError ? getErrorCodeText(error.code, error.retryAfter) : t("errors.unknown");
}
