import type { AssistantUsage } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import { PLAN_RULES } from "@tern/protocol/plans";
import type { User } from "@tern/protocol/users";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import { decrementUsedCount, findCurrentPeriod, incrementUsedCount } from "./usage-queries";

/** Every UTC offset is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * 60 * 1000;

/** Searches for the date change, because a day can last 23 or 25 hours and DST can skip 00:00. */
export function getNextMidnight(now: Date, timeZone: string): Date {
	const dateFormat = new Intl.DateTimeFormat("en", { timeZone });
	const currentDate = dateFormat.format(now);
	let timeMs = Math.floor(now.getTime() / OFFSET_STEP_MS) * OFFSET_STEP_MS;
	while (dateFormat.format(timeMs) === currentDate) timeMs += OFFSET_STEP_MS;
	return new Date(timeMs);
}

export async function getUsage({ database, clock }: ServerContext, user: User): Promise<AssistantUsage> {
	const now = clock.now();
	const period = await findCurrentPeriod(database, user.id, now);
	return {
		usedCount: period?.usedCount ?? 0,
		dailyLimit: PLAN_RULES[user.plan].dailyAssistantReplies,
		resetAt: period?.resetAt ?? getNextMidnight(now, user.timeZone).toISOString(),
	};
}

/** Counts one reply in advance, and returns the usage that includes it. */
export async function reserveReply(context: ServerContext, user: User): Promise<AssistantUsage> {
	const now = context.clock.now();
	const dailyLimit = PLAN_RULES[user.plan].dailyAssistantReplies;
	const nextResetAt = getNextMidnight(now, user.timeZone);
	const period = await incrementUsedCount(context.database, user.id, { now, nextResetAt, dailyLimit });
	if (period) return { ...period, dailyLimit };

	const { resetAt } = await getUsage(context, user);
	throw new ApiError("quota_exceeded", `usedCount reached dailyLimit=${dailyLimit} for plan "${user.plan}"`, {
		retryAfter: Math.ceil((Date.parse(resetAt) - now.getTime()) / 1000),
	});
}

/** Keeps or releases a reserved reply, then sends the usage to the user's devices and returns it. */
export async function settleReservation(
	context: ServerContext,
	user: User,
	reservation: AssistantUsage,
	{ isCounted }: { isCounted: boolean },
): Promise<AssistantUsage> {
	if (!isCounted) await decrementUsedCount(context.database, user.id, reservation.resetAt);
	const usage = await getUsage(context, user);
	context.io.to(getUserRoom(user.id)).emit("assistant:usage", usage);
	return usage;
}
