import type { ReplyRequest } from "@tern/protocol/assistant";
import { hasErrorCode } from "@tern/protocol/errors";
import type { Proposal } from "@tern/protocol/proposals";
import { t } from "i18next";
import { getUsageQuery } from "@/src/api/assistant-queries";
import { streamReplyEvents } from "@/src/api/reply-stream";
import type { AppClient } from "@/src/client";
import { getDeviceLanguageTag } from "@/src/utils/device-locale";
import { convertMarkdownToText } from "@/src/utils/markdown-text";

/** False when the usage is unknown: the server enforces the quota in any case. */
export async function isQuotaExhausted(client: AppClient): Promise<boolean> {
	const usage = await client.queryClient.ensureQueryData(getUsageQuery(client)).catch(() => undefined);
	return usage !== undefined && usage.usedCount >= usage.dailyLimit && Date.parse(usage.resetAt) > Date.now();
}

interface ReplyListeners {
	onProposals?(proposals: Proposal[]): void;
	onTruncation?(omittedMessageCount: number): void;
}

/** Stores nothing. Each callback receives everything so far. An abort resolves with the text, which may be empty. */
export async function requestReply(
	client: AppClient,
	request: ReplyRequest,
	signal: AbortSignal,
	onText: (text: string) => void,
	{ onProposals, onTruncation }: ReplyListeners = {},
): Promise<string> {
	const { queryKey } = getUsageQuery(client);
	let text = "";
	let proposals: Proposal[] = [];
	try {
		await streamReplyEvents(client, { languageTag: getDeviceLanguageTag(), ...request }, signal, (event) => {
			if (event.type === "done") client.queryClient.setQueryData(queryKey, event.usage);
			if (event.type === "truncation") onTruncation?.(event.omittedMessageCount);
			if (event.type === "proposal") {
				proposals = [...proposals, event.proposal];
				onProposals?.(proposals);
			}
			if (event.type === "text") {
				text += event.text;
				onText(text);
			}
		});
		// Many models write no text beside a tool call.
		return !text && proposals.length > 0 ? t("planning.proposals.replyText") : text;
	} catch (error) {
		if (hasErrorCode(error, "quota_exceeded")) await client.queryClient.refetchQueries({ queryKey });
		throw error;
	}
}

/** Appends the reply to the chat's draft. Sending it is left to the user. */
export function insertReplyInChat(client: AppClient, conversationId: string, markdown: string): void {
	client.stores.assistant.composerInsertions.set(conversationId, convertMarkdownToText(markdown));
}
