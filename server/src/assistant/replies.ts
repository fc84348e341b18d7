import { MAX_SUMMARY_LENGTH, type ReplyEvent, type ReplyRequest, type SummaryRequest } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import type { User } from "@tern/protocol/users";
import { requireAdapter, type ServerContext } from "../context";
import { convertToApiError } from "../core/errors";
import { getUser } from "../users/queries";
import { buildReplyPrompt, buildSummaryPrompt } from "./prompts";
import { reserveReply, settleReservation } from "./quota";
import { addSummaryCredit, spendSummaryCredit } from "./usage-queries";

export interface ReplyStream {
	/** Aborts when the client disconnects. */
	signal: AbortSignal;
	sendEvent(event: ReplyEvent): void;
}

export async function requireConsent({ database }: ServerContext, userId: string): Promise<User> {
	const user = await getUser(database, userId);
	if (!user.assistantConsent) throw new ApiError("consent_required", "assistantConsent=false");
	return user;
}

/** Throws for a failure before the first event. After it, the status is sent, so a failure is an `error` event. */
export async function streamReply(
	context: ServerContext,
	userId: string,
	request: ReplyRequest,
	{ signal, sendEvent }: ReplyStream,
): Promise<void> {
	const { database, clock, logger } = context;
	const model = requireAdapter(context, "languageModel");
	const user = await requireConsent(context, userId);
	await context.rateLimiter.consumePoints("assistantRepliesPerUser", userId);
	const { omittedMessageCount, ...prompt } = buildReplyPrompt(request, user, clock.now(), model.contextTokens);
	const reservation = await reserveReply(context, user);

	let hasContent = false;
	let failure: ApiError | undefined;
	try {
		for await (const event of model.streamReply(prompt, signal)) {
			if (!hasContent && omittedMessageCount > 0) sendEvent({ type: "truncation", omittedMessageCount });
			sendEvent(event);
			hasContent = true;
		}
	} catch (error) {
		if (!signal.aborted) failure = convertToApiError(error, logger);
	}

	// A reply that the user stops after receiving text counts.
	const isCounted = hasContent && !failure;
	if (isCounted) await addSummaryCredit(database, userId);
	const usage = await settleReservation(context, user, reservation, { isCounted });

	if (!failure) return sendEvent({ type: "done", usage });
	logger.warn({ userId, reason: failure.message }, "assistant reply failed");
	if (!hasContent) throw failure;
	sendEvent({ type: "error", error: failure.toBody() });
}

export async function summarizeTurns(context: ServerContext, userId: string, request: SummaryRequest): Promise<string> {
	const model = requireAdapter(context, "languageModel");
	await requireConsent(context, userId);
	if (!(await spendSummaryCredit(context.database, userId))) {
		throw new ApiError("quota_exceeded", "summaryCreditCount=0: each counted reply allows one summary");
	}
	const summary = await model.generateText(buildSummaryPrompt(request, model.contextTokens));
	return summary.slice(0, MAX_SUMMARY_LENGTH);
}
