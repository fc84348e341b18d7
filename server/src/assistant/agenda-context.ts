import type { SharedAgenda } from "@tern/protocol/assistant";
import { formatZonedTime } from "../core/zoned-time";
import { takeLastWithinTokens } from "../language-model/token-budget";

/** The agenda in the user's local time. Its last items are dropped to fit `maxTokens`, and counted. */
export function buildAgendaContext(
	agenda: SharedAgenda,
	timeZone: string,
	maxTokens: number,
): SharedAgenda & { omittedCount: number } {
	const localItems = agenda.items.map(({ startAt, endAt, deadline, ...item }) => ({
		...item,
		startAt: startAt && formatZonedTime(startAt, timeZone),
		endAt: endAt && formatZonedTime(endAt, timeZone),
		deadline: deadline && formatZonedTime(deadline, timeZone),
	}));
	const items = takeLastWithinTokens(localItems.toReversed(), maxTokens).toReversed();
	return {
		coversUntil: formatZonedTime(agenda.coversUntil, timeZone),
		items,
		omittedCount: localItems.length - items.length,
	};
}
