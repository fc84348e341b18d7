import type { ReactNode } from "react";
import { MessageFooter } from "@/components/chat/message-footer";
import { type MessageContentProps, MessageTextContent } from "@/components/chat/message-text-content";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { FileRow } from "./file-row";
import { VisualContent } from "./visual-content";
import { VoicePlayer } from "./voice-player";

const VOICE_WIDTH = 230;

interface MediaContentProps extends MessageContentProps {
	message: MediaMessage;
}

/** The inside of a bubble with an attachment: the attachment, then its caption or only the footer. */
export function MediaContent(props: MediaContentProps): ReactNode {
	const { message, isOwn, footer } = props;
	const { media } = message;
	if (media.kind === "image" || media.kind === "video") return <VisualContent {...props} />;
	return (
		<>
			{media.kind === "voice" ? (
				<VoicePlayer
					media={media}
					source={getMessageSource(message, "original")}
					isOnPrimary={isOwn}
					style={{ width: VOICE_WIDTH, maxWidth: "100%" }}
				/>
			) : (
				<FileRow message={message} isOnPrimary={isOwn} />
			)}
			{message.body ? (
				<MessageTextContent {...props} />
			) : (
				<MessageFooter {...footer} isOverlaid={media.kind === "voice"} />
			)}
		</>
	);
}
