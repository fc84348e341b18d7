import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/theme/metrics";
import { Card } from "./card";
import { Icon, type IconComponent } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";
import { Text } from "./text";

export interface MenuAction {
	label: string;
	icon?: IconComponent;
	isDestructive?: boolean;
	/** Set on every action of a sheet that picks one option. */
	isSelected?: boolean;
	onPress(): void;
}

interface ActionSheetProps {
	title?: string;
	message?: string;
	actions: MenuAction[];
	onClose(): void;
}

/** A menu that closes when one of its actions is chosen. */
export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactNode {
	function handlePress(action: MenuAction): void {
		onClose();
		action.onPress();
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<ScrollView contentContainerStyle={styles.content}>
				{message !== undefined && (
					<Text variant="bodySmall" color="textSecondary" style={styles.message}>
						{message}
					</Text>
				)}
				<Card>
					{actions.map((action) => (
						<ListRow
							key={action.label}
							title={action.label}
							icon={action.icon}
							color={action.isDestructive ? "danger" : undefined}
							role={action.isSelected === undefined ? "button" : "radio"}
							aria-checked={action.isSelected}
							trailing={action.isSelected && <Icon icon={Check} color="accent" />}
							onPress={() => handlePress(action)}
						/>
					))}
				</Card>
			</ScrollView>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
	message: { paddingHorizontal: SPACING.xs },
});
