import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { ServerContext } from "../context";
import { joinTexts, type LocalizedText } from "../push/localized-text";
import { pushToUsers, sendPushes } from "../push/send-pushes";
import type { AlertPush } from "../push/types";
import { listNotifiedUserIds, listUnreadMessages, type MessageDelivery, type UnreadMessage } from "./queries";

const MESSAGE_TTL_SECONDS = 7 * 24 * 60 * 60;

const KIND_LABELS: Record<UnreadMessage["kind"], LocalizedText> = {
	text: "",
	voice: { en: "Voice message", es: "Mensaje de voz" },
	image: { en: "Photo", es: "Foto" },
	video: { en: "Video", es: "Video" },
	file: { en: "File", es: "Archivo" },
	poll: { en: "Poll", es: "Encuesta" },
};

function formatContent({ kind, text, expiresAt }: UnreadMessage): LocalizedText {
	// A notification can stay in the tray for longer than its message exists.
	if (expiresAt) return { en: "Disappearing message", es: "Mensaje temporal" };
	return joinTexts([KIND_LABELS[kind], convertToUnicodeText(text ?? "")], " · ");
}

function createMessagePush(message: UnreadMessage, now: Date): AlertPush {
	const { messageId, conversationId, conversationType, senderName, sequence, expiresAt } = message;
	const secondsUntilExpiry = expiresAt ? (Date.parse(expiresAt) - now.getTime()) / 1000 : Infinity;
	return {
		type: "alert",
		category: conversationType,
		title: message.conversationTitle ?? senderName,
		body: conversationType === "group" ? joinTexts([senderName, formatContent(message)], ": ") : formatContent(message),
		badgeCount: message.badgeCount,
		ttlSeconds: Math.min(MESSAGE_TTL_SECONDS, secondsUntilExpiry),
		data: { route: `/chat/${conversationId}`, tag: messageId, conversationId, sequence },
	};
}

export async function pushMessages(context: ServerContext, deliveries: MessageDelivery[]): Promise<void> {
	if (deliveries.length === 0) return;
	const now = context.clock.now();
	const messages = await listUnreadMessages(context.database, deliveries, now);
	await sendPushes(
		context,
		messages.map((message) => ({ userId: message.userId, push: createMessagePush(message, now) })),
	);
}

/** Removes a deleted message's notification from the devices that may show it. Never rejects. */
export async function dismissMessagePush(context: ServerContext, messageId: string): Promise<void> {
	try {
		await pushToUsers(context, await listNotifiedUserIds(context.database, messageId), {
			type: "silent",
			ttlSeconds: MESSAGE_TTL_SECONDS,
			data: { type: "dismiss", tag: messageId },
		});
	} catch (error) {
		context.logger.warn({ error, messageId }, "notification dismissal failed");
	}
}
