import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";
import { Icon } from "./icon";
import { Text } from "./text";

export interface FieldNoteProps {
	hint?: string;
	isHintSatisfied?: boolean;
	errorText?: string;
}

/** The line under a field: its error, which is announced, or else its hint. */
export function FieldNote({ hint, isHintSatisfied, errorText }: FieldNoteProps): ReactNode {
	useAnnouncement(errorText);
	const isError = errorText !== undefined;
	if (!isError && hint === undefined) return null;
	return (
		<View role={isError ? "alert" : undefined} style={styles.note}>
			{isError && <Icon icon={CircleAlert} color="danger" size={16} />}
			{!isError && isHintSatisfied && <Icon icon={CircleCheck} color="success" size={16} />}
			<Text variant="caption" color={isError ? "danger" : "textSecondary"} style={styles.text}>
				{errorText ?? hint}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	note: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.xl },
	text: { flex: 1 },
});
