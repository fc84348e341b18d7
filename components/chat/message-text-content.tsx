import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { getTextDirection } from "@/src/utils/text-direction";
import { type FooterContent, MessageFooter, MessageFooterSpacer } from "./message-footer";
import { MessageText } from "./message-text";

/** What a bubble passes to its content. The content draws `footer`, wherever it fits. */
export interface MessageContentProps {
	message: Message;
	isOwn: boolean;
	/** Whether the bubble draws a name, label or quote above the content. */
	hasHeader?: boolean;
	footer: FooterContent;
}

/** A message's text or caption, with the footer at the end of its last line. */
export function MessageTextContent({ message, isOwn, footer }: MessageContentProps): ReactNode {
	const text = message.body ?? "";
	// Right-to-left text ends on the left, so its last line has no free room under the footer.
	const isFooterOverlaid = getTextDirection(text) === "ltr";
	return (
		<>
			<MessageText text={text} isOwn={isOwn} trailing={isFooterOverlaid && <MessageFooterSpacer {...footer} />} />
			<MessageFooter {...footer} isOverlaid={isFooterOverlaid} />
		</>
	);
}
