import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Icon, type IconComponent } from "./icon";
import { PressableRow } from "./pressable-row";
import type { PressableScaleProps } from "./pressable-scale";
import { Text } from "./text";

/** From this text size on, a value beside the title would break its words. */
const STACKED_FONT_SCALE = 1.3;

export interface ListRowProps
	extends Pick<PressableScaleProps, "onPress" | "onLongPress" | "role" | "aria-checked" | "aria-label"> {
	title: string;
	subtitle?: string;
	/** The current value, at the trailing edge, or under the title when text is large. */
	value?: string;
	icon?: IconComponent;
	/** An avatar in place of the icon. It makes the title bold, and cuts the title and subtitle to one line. */
	leading?: ReactNode;
	trailing?: ReactNode;
	color?: ColorToken;
	/** For a row that opens another screen. */
	hasChevron?: boolean;
}

export function ListRow({
	title,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	color,
	hasChevron,
	...props
}: ListRowProps): ReactNode {
	const styles = useStyles();
	const Container = props.onPress ? PressableRow : View;
	const lineCount = leading ? 1 : undefined;
	const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
	const valueText = value !== undefined && (
		<Text variant="bodySmall" color="textSecondary" numberOfLines={3} style={isStacked ? styles.label : styles.value}>
			{value}
		</Text>
	);
	return (
		<Container {...props} style={styles.row}>
			{leading ?? (icon && <Icon icon={icon} color={color} />)}
			<View style={styles.content}>
				<View style={styles.labels}>
					<Text color={color} weight={leading ? "semibold" : "regular"} numberOfLines={lineCount} style={styles.label}>
						{title}
					</Text>
					{subtitle !== undefined && (
						<Text variant="caption" color="textSecondary" numberOfLines={lineCount} style={styles.label}>
							{subtitle}
						</Text>
					)}
					{isStacked && valueText}
				</View>
				{!isStacked && valueText}
				{trailing}
				{hasChevron && <Icon icon={ChevronRight} color="borderStrong" size={18} />}
			</View>
		</Container>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingLeft: SPACING.xl },
	content: {
		flex: 1,
		minHeight: SIZE.control,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
		paddingRight: 14,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	labels: { flexGrow: 1, flexShrink: 1, alignItems: "flex-start" },
	label: { maxWidth: "100%" },
	value: { maxWidth: "50%", flexShrink: 0, textAlign: "right" },
}));
