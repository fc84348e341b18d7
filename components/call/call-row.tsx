import type { Call } from "@tern/protocol/calls";
import { router } from "expo-router";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { returnCall } from "@/src/actions/calls";
import { describeCall, getCallTitle } from "@/src/utils/calls";
import { formatTime } from "@/src/utils/dates";
import { SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { CallAvatar } from "./call-avatar";
import { CALL_ICONS } from "./call-buttons";

interface CallRowProps {
	call: Call;
	missedCount: number;
}

/** The row opens the call's chat, and its button calls back. */
export function CallRow({ call, missedCount }: CallRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const callBack = useAction(() => returnCall(client, call));
	const title = getCallTitle(call, client.userId);
	const isMissed = missedCount > 0;
	const directionIcon = call.callerId === client.userId ? ArrowUpRight : ArrowDownLeft;

	function handlePress(): void {
		if (client.stores.conversations.get(call.conversationId)) router.navigate(`/chat/${call.conversationId}`);
		else void callBack.run();
	}

	return (
		<View style={styles.container}>
			<PressableRow onPress={handlePress} style={styles.row}>
				<CallAvatar call={call} size={48} />
				<View style={styles.content}>
					<View style={styles.line}>
						<Text
							variant="bodyStrong"
							color={isMissed ? "danger" : "textPrimary"}
							numberOfLines={1}
							style={styles.text}
						>
							{title}
						</Text>
						<Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
							{formatTime(call.startedAt)}
						</Text>
					</View>
					<View style={styles.line}>
						<Icon
							icon={isMissed ? PhoneMissed : directionIcon}
							color={isMissed ? "danger" : "textSecondary"}
							size={15}
						/>
						<Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.text}>
							{missedCount > 1
								? t("calls.history.missedCount", { count: missedCount })
								: describeCall(call, client.userId)}
						</Text>
					</View>
				</View>
			</PressableRow>
			<IconButton
				icon={CALL_ICONS[call.kind]}
				label={t(`calls.callName.${call.kind}`, { name: title })}
				disabled={callBack.isPending}
				onPress={callBack.run}
				style={styles.button}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: { justifyContent: "center" },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingLeft: SPACING.xl },
	content: {
		flex: 1,
		minHeight: 66,
		justifyContent: "center",
		paddingVertical: SPACING.sm,
		paddingRight: SPACING.lg + SIZE.touchTarget + SPACING.xl,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	text: { flex: 1 },
	button: { position: "absolute", right: SPACING.xl },
}));
