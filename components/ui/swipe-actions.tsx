import { type ReactNode, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MenuAction } from "./action-sheet";
import { Icon } from "./icon";
import { Text } from "./text";

interface SwipeActionsProps {
	/** The row closes when a recycling list gives it another item. */
	itemId: string;
	/** Hidden from screen readers: also offer them in the row's long-press menu. */
	actions: MenuAction[];
	children: ReactNode;
}

export function SwipeActions({ itemId, actions, children }: SwipeActionsProps): ReactNode {
	const styles = useStyles();
	const swipeableRef = useRef<SwipeableMethods>(null);

	// biome-ignore lint/correctness/useExhaustiveDependencies: itemId is the trigger.
	useEffect(() => swipeableRef.current?.reset(), [itemId]);

	function handlePress(action: MenuAction): void {
		swipeableRef.current?.close();
		action.onPress();
	}

	function renderActions(): ReactNode {
		return (
			<View aria-hidden style={styles.actions}>
				{actions.map((action) => {
					const color = action.isDestructive ? "danger" : "accent";
					return (
						<Pressable
							key={action.label}
							tabIndex={-1}
							onPress={() => handlePress(action)}
							style={[styles.action, action.isDestructive && styles.destructiveAction]}
						>
							{action.icon && <Icon icon={action.icon} color={color} />}
							<Text variant="label" color={color}>
								{action.label}
							</Text>
						</Pressable>
					);
				})}
			</View>
		);
	}

	return (
		<Swipeable
			ref={swipeableRef}
			overshootRight={false}
			renderRightActions={renderActions}
			onSwipeableWillOpen={() => playHaptic("medium")}
			childrenContainerStyle={styles.row}
		>
			{children}
		</Swipeable>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { backgroundColor: colors.background },
	actions: { flexDirection: "row", gap: 1 },
	action: {
		width: 76,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		backgroundColor: colors.accentSubtle,
	},
	destructiveAction: { backgroundColor: colors.dangerSubtle },
}));
