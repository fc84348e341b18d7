/** Every error code with its HTTP status. The app shows one translated sentence per code. */
export const ERROR_STATUS = {
	invalid_input: 400,
	invalid_verification_code: 400,
	verification_required: 400,
	calendar_access_denied: 400,
	invalid_receipt: 400,
	unauthenticated: 401,
	invalid_credentials: 401,
	session_revoked: 401,
	account_deleted: 401,
	account_suspended: 403,
	forbidden: 403,
	wrong_password: 403,
	blocked: 403,
	business_required: 403,
	member_not_addable: 403,
	removed_by_admin: 403,
	consent_required: 403,
	not_found: 404,
	not_member: 404,
	invalid_invite_link: 404,
	group_full: 409,
	team_full: 409,
	already_in_team: 409,
	no_free_seat: 409,
	subscription_taken: 409,
	subscription_inactive: 409,
	identifier_taken: 409,
	assistant_key_mismatch: 409,
	username_taken: 409,
	pin_limit_reached: 409,
	poll_closed: 409,
	schedule_limit_reached: 409,
	call_full: 409,
	call_ended: 410,
	meeting_too_long: 403,
	meeting_full: 403,
	recording_not_in_plan: 403,
	meeting_not_started: 409,
	meeting_started: 409,
	recording_notice_required: 409,
	screen_share_busy: 409,
	meeting_ended: 410,
	message_gone: 410,
	context_exceeded: 413,
	payload_too_large: 413,
	file_empty: 400,
	file_too_large: 413,
	image_too_large: 413,
	media_unreadable: 415,
	invalid_range: 416,
	account_locked: 423,
	rate_limited: 429,
	quota_exceeded: 429,
	internal_error: 500,
	model_failed: 502,
	store_unavailable: 502,
	calendar_unavailable: 502,
	code_delivery_failed: 502,
	feature_unavailable: 503,
	sfu_unavailable: 503,
	/** These two are raised by the client, around the store's payment sheet. */
	purchase_failed: 402,
	subscribed_in_other_store: 409,
	/** Raised by the client when no response arrives. */
	network_error: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

interface ErrorDetails {
	/** Seconds until a retry can succeed. */
	retryAfter?: number;
	/** Technical message by field path. */
	fields?: Record<string, string>;
}

export interface ErrorBody extends ErrorDetails {
	code: ErrorCode;
	message: string;
}

/** A refusal that crosses the wire: the server throws it and the client rebuilds it. */
export class ApiError extends Error {
	override readonly name = "ApiError";
	readonly code: ErrorCode;
	readonly retryAfter?: number;
	readonly fields?: Record<string, string>;

	constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
		super(message);
		this.code = code;
		this.retryAfter = details.retryAfter;
		this.fields = details.fields;
	}

	static fromBody({ code, message, ...details }: ErrorBody): ApiError {
		return new ApiError(code, message, details);
	}

	toBody(): ErrorBody {
		const { code, message, retryAfter, fields } = this;
		return { code, message, retryAfter, fields };
	}
}

export function createFieldError(field: string, message: string, code: ErrorCode = "invalid_input"): ApiError {
	return new ApiError(code, `${field}: ${message}`, { fields: { [field]: message } });
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
	return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later without any change. */
export function isTransientErrorCode(code: ErrorCode): boolean {
	return ["network_error", "internal_error", "rate_limited", "unauthenticated"].includes(code);
}
