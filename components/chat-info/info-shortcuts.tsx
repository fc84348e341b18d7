import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CallButtons } from "@/components/call/call-buttons";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { updateMembership } from "@/src/actions/conversations";
import { SPACING } from "@/theme/metrics";
import { InfoShortcut } from "./info-shortcut";

export function InfoShortcuts({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { id, muted } = conversation;
	const muting = useAction(() => updateMembership(client, id, { muted: !muted }));
	return (
		<View style={styles.row}>
			<CallButtons conversation={conversation} variant="shortcut" />
			<InfoShortcut
				icon={muted ? Bell : BellOff}
				label={t(muted ? "chatList.unmute" : "chatList.mute")}
				onPress={muting.run}
			/>
			<InfoShortcut icon={Search} label={t("common.search")} onPress={() => router.navigate(`/chat/${id}/search`)} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md },
});
