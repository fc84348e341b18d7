import { CALL_KINDS, type CallKind } from "@tern/protocol/calls";
import type { Conversation } from "@tern/protocol/conversations";
import { isDeletedUser } from "@tern/protocol/users";
import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InfoShortcut } from "@/components/chat-info/info-shortcut";
import type { IconComponent } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { startCall } from "@/src/actions/calls";

export const CALL_ICONS: Record<CallKind, IconComponent> = { voice: Phone, video: Video };

interface CallButtonsProps {
	conversation: Conversation;
	variant: "header" | "shortcut";
}

/** The voice and video buttons of a chat's header or info screen. */
export function CallButtons({ conversation, variant }: CallButtonsProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const call = useAction((kind: CallKind) => startCall(client, conversation.id, kind));
	if (conversation.type === "channel" || conversation.isPeerBlocked || isDeletedUser(conversation.peer)) return null;
	return CALL_KINDS.map((kind) => {
		const props = { icon: CALL_ICONS[kind], onPress: () => call.run(kind) };
		const label = t(`calls.kinds.${kind}`);
		return variant === "header" ? (
			<IconButton key={kind} {...props} label={label} variant="plain" disabled={call.isPending} />
		) : (
			<InfoShortcut key={kind} {...props} label={t(`calls.shortKinds.${kind}`)} accessibilityLabel={label} />
		);
	});
}
