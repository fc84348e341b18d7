import type { PushToken } from "@tern/protocol/push";
import { chunk, compact, groupBy } from "es-toolkit";
import type { ServerContext } from "../context";
import { registerJobHandler } from "../core/job-queue";
import { preparePush, removePreview } from "./prepare-push";
import { deletePushToken, listPushTargets, type PushTarget } from "./queries";
import type { Push, PushResult } from "./types";

const RETRY_JOB_NAME = "retry-pushes";
const MAX_CONCURRENT_TARGETS = 100;
const MAX_ATTEMPTS = 5;
const UNREACHABLE_RETRY_SECONDS = 10;

export interface PushRequest {
	userId: string;
	push: Push;
	/** Set on a retry, which goes only to the device that missed the push. */
	retry?: { sessionId: string; attemptCount: number; delaySeconds: number };
}

export function getSenderName({ kind }: PushToken): "apnsSender" | "fcmSender" {
	return kind === "fcm" ? "fcmSender" : "apnsSender";
}

/** Sends `push` to every signed-in device of `userIds`. Never rejects, so callers need not await it. */
export function pushToUsers(context: ServerContext, userIds: string[], push: Push): Promise<void> {
	return sendPushes(
		context,
		userIds.map((userId) => ({ userId, push })),
	);
}

/** Each device gets its pushes in order. Never rejects: a push must not fail the action that caused it. */
export async function sendPushes(context: ServerContext, requests: PushRequest[]): Promise<void> {
	if (requests.length === 0) return;
	const requestsByUserId = groupBy(requests, ({ userId }) => userId);
	try {
		const targets = await listPushTargets(context.database, Object.keys(requestsByUserId));
		for (const batch of chunk(targets, MAX_CONCURRENT_TARGETS)) {
			const retries = await Promise.all(
				batch.map((target) => sendToTarget(context, target, requestsByUserId[target.userId] ?? [])),
			);
			await scheduleRetries(context, retries.flat());
		}
	} catch (error) {
		context.logger.error({ error, pushCount: requests.length }, "sending pushes failed");
	}
}

/** Returns the requests to retry. */
async function sendToTarget(
	context: ServerContext,
	target: PushTarget,
	requests: PushRequest[],
): Promise<PushRequest[]> {
	const targetRequests = requests.filter(({ retry }) => !retry || retry.sessionId === target.sessionId);
	for (const [index, request] of targetRequests.entries()) {
		const sentAt = context.clock.now();
		const result = await callProvider(context, target, request.push);
		if (result?.status === "rejected") {
			context.logger.warn({ sessionId: target.sessionId, reason: result.reason }, "push rejected");
		} else if (result?.status === "unregistered") {
			await deletePushToken(context.database, target, result.unregisteredAt ?? sentAt);
			return [];
		} else if (result?.status === "unavailable") {
			const unsentRequests = targetRequests.slice(index);
			return compact(unsentRequests.map((unsent) => createRetry(unsent, target, result.retryAfterSeconds)));
		}
	}
	return [];
}

/** Returns undefined when `push` does not go to `target`. */
async function callProvider(context: ServerContext, target: PushTarget, push: Push): Promise<PushResult | undefined> {
	const preparedPush = preparePush(push, target);
	if (!preparedPush) return undefined;
	try {
		return await context.adapters[getSenderName(target)]?.sendPush(target.token, preparedPush);
	} catch (error) {
		context.logger.warn({ error, kind: target.kind }, "push provider is unreachable");
		return { status: "unavailable", retryAfterSeconds: UNREACHABLE_RETRY_SECONDS };
	}
}

/** Only alerts are retried, without their preview: the job queue must hold no user content. */
function createRetry(
	{ userId, push, retry }: PushRequest,
	{ sessionId }: PushTarget,
	retryAfterSeconds: number,
): PushRequest | undefined {
	const attemptCount = (retry?.attemptCount ?? 0) + 1;
	const delaySeconds = retryAfterSeconds * 2 ** (attemptCount - 1);
	const ttlSeconds = push.ttlSeconds - delaySeconds;
	if (push.type !== "alert" || attemptCount >= MAX_ATTEMPTS || ttlSeconds <= 0) return undefined;
	return {
		userId,
		push: { ...removePreview(push), ttlSeconds, badgeCount: undefined },
		retry: { sessionId, attemptCount, delaySeconds },
	};
}

async function scheduleRetries({ jobQueue }: ServerContext, retries: PushRequest[]): Promise<void> {
	const retriesByDelay = groupBy(retries, ({ retry }) => retry?.delaySeconds ?? 0);
	for (const [delaySeconds, requests] of Object.entries(retriesByDelay)) {
		await jobQueue.send(RETRY_JOB_NAME, { requests }, { startAfter: Number(delaySeconds) });
	}
}

export function registerPushJobs(context: ServerContext): Promise<void> {
	return registerJobHandler<{ requests: PushRequest[] }>(context, RETRY_JOB_NAME, ({ requests }) =>
		sendPushes(context, requests),
	);
}
