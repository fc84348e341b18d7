import type { Message } from "@tern/protocol/messages";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import {
	buildSystemText,
	getEventUserIds,
	getViewerContext,
	type SystemTextSegment,
} from "@/src/utils/system-message-text";
import { useShortName } from "./useProfile";

/** A system message's sentence, with everyone's current name. Empty for any other message. */
export function useSystemText(message: Message | null): SystemTextSegment[] {
	const { t } = useTranslation();
	const { userId } = useClient();
	// Hooks cannot be conditional, so an unused name resolves the user's own id, which needs no lookup.
	const [firstUserId = userId, secondUserId = userId] = message ? getEventUserIds(message) : [];
	const actor = useShortName(message?.systemEvent ? message.senderId : userId);
	const firstUser = useShortName(firstUserId, t("systemMessages.you"));
	const secondUser = useShortName(secondUserId, t("systemMessages.you"));
	if (!message?.systemEvent) return [];
	return buildSystemText(message.systemEvent, { actor, firstUser, secondUser }, getViewerContext(message, userId));
}
