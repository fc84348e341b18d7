import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { getMessagePreview } from "@/src/utils/message-preview";
import { useShortName } from "./useProfile";
import { useSystemText } from "./useSystemText";

export interface LastMessagePreview {
	/** For example "Maya:". Set only in a group. */
	senderPrefix?: string;
	text: string;
}

export function useLastMessagePreview({ type }: Conversation, message: Message | null): LastMessagePreview {
	const { t } = useTranslation();
	const { userId } = useClient();
	const systemText = useSystemText(message);
	const name = useShortName(message && type === "group" ? message.senderId : userId);

	if (!message) return { text: t("chatList.noMessages") };
	if (message.systemEvent) return { text: systemText.map(({ text }) => text).join("") };
	const senderPrefix = type === "group" ? t("groups.senderPrefix", { name }) : undefined;
	return { senderPrefix, text: getMessagePreview(message) };
}
