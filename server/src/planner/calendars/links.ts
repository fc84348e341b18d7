import type { CalendarLink, ConnectCalendarInput } from "@tern/protocol/calendars";
import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../../context";
import { runTransaction } from "../../core/database";
import { getUserRoom } from "../../core/rooms";
import { ProviderError } from "../providers/types";
import { updateExternalEventIds } from "./external-event-ids";
import { deleteLink, upsertLink } from "./link-queries";
import { decryptTokens, encryptTokens, requireProvider } from "./link-tokens";
import { enqueueLinkSync } from "./sync-queue";

export function broadcastCalendarUpdate({ io }: ServerContext, userId: string, hasEventChanges: boolean): void {
	io.to(getUserRoom(userId)).emit("calendar:update", { hasEventChanges });
}

function rethrowAsApiError(error: unknown): never {
	if (!(error instanceof ProviderError)) throw error;
	throw new ApiError(error.code === "invalid_grant" ? "calendar_access_denied" : "calendar_unavailable", error.message);
}

export async function connectCalendar(
	context: ServerContext,
	userId: string,
	{ provider, code, codeVerifier }: ConnectCalendarInput,
	redirectUri: string,
): Promise<CalendarLink> {
	const { accountLabel, tokens } = await requireProvider(context, provider)
		.exchangeCode(code, codeVerifier, redirectUri)
		.catch(rethrowAsApiError);
	const encryptedTokens = await encryptTokens(context, tokens);
	const link = await runTransaction(context.database, (transaction) =>
		upsertLink(transaction, userId, provider, accountLabel, encryptedTokens),
	);
	broadcastCalendarUpdate(context, userId, true);
	await enqueueLinkSync(context, link.id);
	return link;
}

/** Erases the link's tokens and copied events. Tasks stay, and so do their events in the provider's calendar. */
export async function disconnectCalendar(context: ServerContext, userId: string, linkId: string): Promise<void> {
	const link = await deleteLink(context.database, userId, linkId);
	if (!link) throw new ApiError("not_found", `no calendar link with id=${linkId}`);
	await updateExternalEventIds(context, userId);
	broadcastCalendarUpdate(context, userId, true);
	try {
		const { refreshToken } = await decryptTokens(context, link.encryptedTokens);
		await requireProvider(context, link.provider).revokeGrant(refreshToken);
	} catch (error) {
		context.logger.warn({ error, linkId }, "calendar grant revocation failed");
	}
}
