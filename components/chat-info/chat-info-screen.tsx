import { isAdminRole } from "@tern/protocol/conversations";
import { isDeletedUser } from "@tern/protocol/users";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConversationAvatar } from "@/components/conversation-avatar";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { BackButton } from "@/components/ui/back-button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { formatGroupSummary, getGroupType } from "@/src/utils/conversation-text";
import { formatUsername, getConversationTitle } from "@/src/utils/names";
import { getPresenceText } from "@/src/utils/presence-text";
import { SPACING } from "@/theme/metrics";
import { ExitRows } from "./exit-rows";
import { INFO_AVATAR_SIZE, InfoIdentity } from "./info-identity";
import { InfoRows } from "./info-rows";
import { InfoShortcuts } from "./info-shortcuts";
import { MembersSection } from "./members-section";
import { PeerSafetyRows } from "./peer-safety-rows";

export function ChatInfoScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { id, peer, role } = conversation;
	const presence = useRecord(useClient().stores.presences, peer?.id);
	const subtitle = peer
		? [formatUsername(peer), getPresenceText(presence)].filter(Boolean).join(" · ")
		: formatGroupSummary(conversation);

	return (
		<Screen>
			<View pointerEvents="box-none" style={[styles.buttons, { top: insets.top + SPACING.md }]}>
				<BackButton />
				{isAdminRole(role) && (
					<IconButton
						icon={Pencil}
						label={t(`groups.${getGroupType(conversation)}.edit`)}
						onPress={() => router.navigate(`/chat/${id}/edit`)}
					/>
				)}
			</View>
			<ScrollContent>
				<InfoIdentity
					avatar={<ConversationAvatar conversation={conversation} size={INFO_AVATAR_SIZE} />}
					title={getConversationTitle(conversation)}
					subtitle={subtitle}
					description={conversation.description}
				/>
				<InfoShortcuts conversation={conversation} />
				<InfoRows conversation={conversation} />
				{!peer && <MembersSection conversation={conversation} />}
				<Card>
					{peer && !isDeletedUser(peer) && <PeerSafetyRows peer={peer} isBlocked={conversation.isPeerBlocked} />}
					<ExitRows conversation={conversation} />
				</Card>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	buttons: {
		position: "absolute",
		left: SPACING.xl,
		right: SPACING.xl,
		zIndex: 1,
		flexDirection: "row",
		justifyContent: "space-between",
	},
});
