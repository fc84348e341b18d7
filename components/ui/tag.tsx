import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Text } from "./text";

interface TagProps {
	label: string;
}

export function Tag({ label }: TagProps): ReactNode {
	return (
		<View style={useStyles().tag}>
			<Text variant="label" weight="semibold" color="accent">
				{label}
			</Text>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	tag: {
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xxs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.accentSubtle,
	},
}));
