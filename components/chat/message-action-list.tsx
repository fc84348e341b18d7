import { partition } from "es-toolkit/array/partition";
import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MessageAction } from "./message-actions";

interface MessageActionListProps {
	actions: MessageAction[];
	onSelect(action: MessageAction): void;
}

/** The card under a lifted bubble. */
export function MessageActionList({ actions, onSelect }: MessageActionListProps): ReactNode {
	const styles = useStyles();
	const scrollRef = useRef<ScrollView>(null);
	const [dangerActions, otherActions] = partition(actions, ({ color }) => color === "danger");

	function renderAction(action: MessageAction): ReactNode {
		return (
			<PressableRow key={action.label} onPress={() => onSelect(action)} style={styles.row}>
				<Text color={action.color} style={styles.label}>
					{action.label}
				</Text>
				<Icon icon={action.icon} color={action.color} size={20} />
			</PressableRow>
		);
	}

	return (
		<View style={styles.card}>
			<ScrollView
				ref={scrollRef}
				alwaysBounceVertical={false}
				persistentScrollbar
				onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
				contentContainerStyle={styles.content}
			>
				{otherActions.map(renderAction)}
				{otherActions.length > 0 && dangerActions.length > 0 && <View style={styles.separator} />}
				{dangerActions.map(renderAction)}
			</ScrollView>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: {
		width: 256,
		flexShrink: 1,
		overflow: "hidden",
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surfaceElevated,
	},
	content: { paddingVertical: SPACING.sm },
	row: {
		minHeight: SIZE.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
	},
	label: { flex: 1 },
	separator: {
		height: StyleSheet.hairlineWidth,
		marginHorizontal: SPACING.xl,
		marginVertical: SPACING.xs,
		backgroundColor: colors.border,
	},
}));
