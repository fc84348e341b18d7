import { isCallLive, listParticipantIds } from "@tern/protocol/calls";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecords, useStoreValue } from "@/hooks/useStore";
import { returnCall } from "@/src/actions/calls";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { CALL_ICONS } from "./call-buttons";

interface LiveCallBannerProps {
	conversationId: string;
}

/** Offers to join the conversation's call while this device is not in it. */
export function LiveCallBanner({ conversationId }: LiveCallBannerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const { recentCalls, currentCall } = client.stores.calls;
	const call = useRecords(recentCalls).find((entry) => entry.conversationId === conversationId && isCallLive(entry));
	const currentCallId = useStoreValue(currentCall)?.callId;
	const join = useAction(async () => call && returnCall(client, call));

	if (!call || call.id === currentCallId) return null;
	return (
		<View style={styles.banner}>
			<Icon icon={CALL_ICONS[call.kind]} color="accent" size={18} />
			<Text variant="bodySmall" weight="medium" color="accent" style={styles.text}>
				{t("calls.joinedCount", { count: listParticipantIds(call, "joined").length })}
			</Text>
			<Button label={t("calls.join")} size="small" isBusy={join.isPending} onPress={join.run} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		marginHorizontal: SPACING.lg,
		marginTop: SPACING.sm,
		padding: SPACING.sm,
		paddingLeft: SPACING.lg,
		borderRadius: RADIUS.md,
		backgroundColor: colors.accentSubtle,
	},
	text: { flex: 1 },
}));
