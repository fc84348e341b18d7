import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FittedText } from "@/components/ui/text";
import { playHaptic } from "@/src/utils/haptics";
import type { ColorToken } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

const CONTROL_SIZE = 54;

const CONTROL_COLORS = {
	idle: { background: "surfacePressed", content: "textPrimary" },
	engaged: { background: "primary", content: "onPrimary" },
	answer: { background: "success", content: "black" },
	hangUp: { background: "dangerSolid", content: "white" },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

interface RoomControlProps {
	icon: IconComponent;
	label: string;
	/** Both fill the icon, and `hangUp` also turns it face down. */
	variant?: "answer" | "hangUp";
	/** Makes the control a switch. */
	isEngaged?: boolean;
	disabled?: boolean;
	onPress(): void;
}

export function RoomControl({ icon, label, variant, isEngaged, disabled, onPress }: RoomControlProps): ReactNode {
	const styles = useStyles();
	const colors = useThemeColors();
	const { background, content } = CONTROL_COLORS[variant ?? (isEngaged ? "engaged" : "idle")];

	function handlePress(): void {
		playHaptic("selection");
		onPress();
	}

	return (
		<PressableScale
			role={isEngaged === undefined ? "button" : "switch"}
			aria-label={label}
			aria-checked={isEngaged}
			disabled={disabled}
			onPress={handlePress}
			style={styles.control}
		>
			<View style={[styles.circle, { backgroundColor: colors[background] }, variant === "hangUp" && styles.faceDown]}>
				<Icon icon={icon} color={content} size={24} isFilled={variant !== undefined} />
			</View>
			<FittedText variant="label" maxFontSizeMultiplier={1.2}>
				{label}
			</FittedText>
		</PressableScale>
	);
}

interface ControlBarProps {
	children: ReactNode;
}

/** The row of controls at the bottom of a call or meeting. */
export function ControlBar({ children }: ControlBarProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	return <View style={[styles.bar, { marginBottom: Math.max(insets.bottom, SPACING.lg) }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		flexDirection: "row",
		margin: SPACING.lg,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.lg,
		borderRadius: RADIUS.xxl,
		backgroundColor: colors.surfaceElevated,
	},
	control: { flex: 1, alignItems: "center", gap: SPACING.sm },
	circle: {
		width: CONTROL_SIZE,
		// Leaves a gap between five controls on a narrow phone.
		maxWidth: "88%",
		aspectRatio: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
	},
	faceDown: { transform: [{ rotate: "135deg" }] },
}));
