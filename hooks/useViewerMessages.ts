import type { MediaMessage } from "@/src/utils/media-sources";
import { useGallery } from "./useGallery";

interface ViewerMessages {
	/** Undefined while loading, and once the message is deleted or expires. */
	message?: MediaMessage;
	previousId?: string;
	nextId?: string;
	isLoading: boolean;
}

/** A photo or video and its neighbours in time. */
export function useViewerMessages(conversationId: string, messageId: string): ViewerMessages {
	const { messages, isLoading } = useGallery(
		conversationId,
		"visual",
		// Loads until there is a photo or video before this one.
		(loadedMessages) => !loadedMessages.slice(0, -1).some(({ id }) => id === messageId),
	);
	const index = messages.findIndex(({ id }) => id === messageId);
	if (index < 0) return { isLoading };
	return {
		message: messages[index],
		previousId: messages[index + 1]?.id,
		nextId: messages[index - 1]?.id,
		isLoading: false,
	};
}
