import { isDeletedUser } from "@tern/protocol/users";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { updateMembership } from "@/src/actions/conversations";
import { setUserBlocked } from "@/src/actions/safety";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { ConversationProps } from "./conversation-props";

interface ComposerGateProps extends ConversationProps {
	children: ReactNode;
}

/** Renders the composer, or a bar that says why the user cannot write here. */
export function ComposerGate({ conversation, children }: ComposerGateProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { id, role, muted, peer, isPeerBlocked } = conversation;
	const muting = useAction(() => updateMembership(client, id, { muted: !muted }));
	const unblocking = useAction((userId: string) => setUserBlocked(client, userId, false));

	if (isDeletedUser(peer)) return <NoticeBar text={t("settings.deletion.peerNotice")} />;
	if (role === "subscriber") {
		return (
			<NoticeBar text={t("groups.subscriberNotice")}>
				<Button
					label={t(muted ? "chatList.unmute" : "chatList.mute")}
					icon={muted ? Bell : BellOff}
					variant="secondary"
					size="small"
					isBusy={muting.isPending}
					onPress={muting.run}
				/>
			</NoticeBar>
		);
	}
	if (peer && isPeerBlocked) {
		return (
			<NoticeBar text={t("safety.blockedNotice", { name: getDisplayName(peer) })}>
				<Button
					label={t("safety.unblock")}
					variant="secondary"
					size="small"
					isBusy={unblocking.isPending}
					onPress={() => unblocking.run(peer.id)}
				/>
			</NoticeBar>
		);
	}
	return children;
}

interface NoticeBarProps {
	text: string;
	children?: ReactNode;
}

function NoticeBar({ text, children }: NoticeBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			<Text variant="bodySmall" color="textSecondary" style={styles.text}>
				{text}
			</Text>
			{children}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		marginTop: SPACING.xs,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.lg,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.border,
	},
	text: { flex: 1 },
}));
