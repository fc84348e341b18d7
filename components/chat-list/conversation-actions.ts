import type { Conversation } from "@tern/protocol/conversations";
import { t } from "i18next";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import LogOut from "lucide-react-native/icons/log-out";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import type { MenuAction } from "@/components/ui/action-sheet";
import { updateMembership } from "@/src/actions/conversations";
import type { AppClient } from "@/src/client";
import { showErrorToast } from "@/src/utils/toast";

/** What a chat row offers on swipe and on long-press. */
export function listConversationActions(
	client: AppClient,
	{ id, type, pinned, muted }: Conversation,
	onRequestExit: (conversationId: string) => void,
): MenuAction[] {
	return [
		{
			label: t(pinned ? "chatList.unpin" : "chatList.pin"),
			icon: pinned ? PinOff : Pin,
			onPress: () => updateMembership(client, id, { pinned: !pinned }).catch(showErrorToast),
		},
		{
			label: t(muted ? "chatList.unmute" : "chatList.mute"),
			icon: muted ? Bell : BellOff,
			onPress: () => updateMembership(client, id, { muted: !muted }).catch(showErrorToast),
		},
		{
			label: t(type === "direct" ? "common.delete" : "groups.leave"),
			icon: type === "direct" ? Trash : LogOut,
			isDestructive: true,
			onPress: () => onRequestExit(id),
		},
	];
}
