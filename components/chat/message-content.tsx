import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MediaContent } from "@/components/media/media-content";
import { PollContent } from "@/components/polls/poll-content";
import { Text } from "@/components/ui/text";
import { hasMedia } from "@/src/utils/media-sources";
import { MessageFooter, MessageFooterSpacer } from "./message-footer";
import { type MessageContentProps, MessageTextContent } from "./message-text-content";

/** Picks a bubble's content by the message's kind. */
export function MessageContent(props: MessageContentProps): ReactNode {
	if (props.message.deleted) return <DeletedContent {...props} />;
	if (hasMedia(props.message)) return <MediaContent key={props.message.clientId} {...props} message={props.message} />;
	switch (props.message.kind) {
		case "poll":
			return <PollContent key={props.message.clientId} {...props} />;
		default:
			return <MessageTextContent {...props} />;
	}
}

function DeletedContent({ isOwn, footer }: MessageContentProps): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<Text variant="bodySmall" color={isOwn ? "onPrimarySecondary" : "textSecondary"}>
				{t("chat.deletedMessage")}
				<MessageFooterSpacer {...footer} />
			</Text>
			<MessageFooter {...footer} isOverlaid />
		</>
	);
}
