import type { MessageStatus } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";
import { StatusIcon } from "./status-icon";

const CHARACTER_WIDTH = 6.2;
const STATUS_ICON_WIDTH = 19;

export interface FooterContent {
	label: string;
	/** Set only for the user's own messages. */
	status?: MessageStatus;
}

/** Reserves room for an overlaid footer at the end of a text's last line. */
export function MessageFooterSpacer({ label, status }: FooterContent): ReactNode {
	const labelWidth = label.length * CHARACTER_WIDTH * PixelRatio.getFontScale();
	return <View style={{ width: SPACING.md + labelWidth + (status ? STATUS_ICON_WIDTH : 0), height: 1 }} />;
}

interface MessageFooterProps extends FooterContent {
	/** Drawn over a `MessageFooterSpacer`, instead of on a line of its own. */
	isOverlaid: boolean;
}

/** The time and tick in a bubble's bottom corner. */
export function MessageFooter({ label, status, isOverlaid }: MessageFooterProps): ReactNode {
	return (
		<View style={[styles.footer, isOverlaid && styles.overlaidFooter]}>
			<Text variant="label" weight="regular" color={status ? "onPrimarySecondary" : "textSecondary"}>
				{label}
			</Text>
			{status && <StatusIcon status={status} isOnPrimary />}
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { minHeight: 16, alignSelf: "flex-end", flexDirection: "row", alignItems: "center", gap: 3 },
	overlaidFooter: { position: "absolute", right: 11, bottom: 7 },
});
