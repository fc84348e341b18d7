import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { subscribeToMessageAlerts } from "@/src/actions/message-alerts";
import { isUnreadMessage } from "@/src/utils/messages";
import { useIsForeground } from "./useIsForeground";
import { useRecord, useStoreValue } from "./useStore";

const ALERT_DURATION_MS = 5_000;

export interface MessageAlert {
	conversation: Conversation;
	message: Message;
	dismissAlert(): void;
}

/** The newest message to announce inside the app, for as long as its banner should show. */
export function useMessageAlert(): MessageAlert | undefined {
	const client = useClient();
	const { stores, userId } = client;
	const pathname = usePathname();
	const isForeground = useIsForeground();
	const isUnlocked = useStoreValue(stores.appLock.status) === "unlocked";
	// During a call or meeting, the screen may be shared.
	const isInMediaRoom = useStoreValue(stores.mediaRoom.isAudioReserved);
	// The chat list shows the message itself.
	const isEnabled = isForeground && isUnlocked && !isInMediaRoom && pathname !== "/";
	const [receivedMessage, setReceivedMessage] = useState<Message>();
	const conversation = useRecord(stores.conversations, receivedMessage?.conversationId);

	useEffect(() => {
		if (!isEnabled) return;
		const unsubscribe = subscribeToMessageAlerts(client, (message) => {
			if (pathname !== `/chat/${message.conversationId}`) setReceivedMessage(message);
		});
		return () => {
			unsubscribe();
			setReceivedMessage(undefined);
		};
	}, [client, isEnabled, pathname]);

	useEffect(() => {
		if (!receivedMessage) return;
		const timer = setTimeout(() => setReceivedMessage(undefined), ALERT_DURATION_MS);
		return () => clearTimeout(timer);
	}, [receivedMessage]);

	if (!isEnabled || !receivedMessage || !conversation) return undefined;
	// The stored copy follows an edit or a deletion.
	const message = conversation.lastMessage?.id === receivedMessage.id ? conversation.lastMessage : receivedMessage;
	if (!isUnreadMessage(message, userId, conversation.lastReadSequence)) return undefined;
	return { conversation, message, dismissAlert: () => setReceivedMessage(undefined) };
}
