import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Input } from "./text-field";

interface ComposerInputProps extends ComponentProps<typeof Input> {
	label: string;
	/** An icon button inside the field. */
	trailing?: ReactNode;
}

/** A pill that grows with its text, up to six lines. It fills the free width of a row. */
export function ComposerInput({ label, trailing, ...props }: ComposerInputProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.box}>
			<Input aria-label={label} placeholder={label} multiline {...props} style={styles.input} />
			{trailing}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	box: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-end",
		borderRadius: SIZE.touchTarget / 2,
		backgroundColor: colors.surface,
	},
	input: {
		minHeight: SIZE.touchTarget,
		maxHeight: 150,
		paddingHorizontal: SPACING.xl,
		paddingTop: 11,
		paddingBottom: 11,
	},
}));
