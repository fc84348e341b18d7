import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { getTextDirection } from "@/src/utils/text-direction";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";
import { DIRECTION_STYLES, TYPOGRAPHY } from "@/theme/typography";
import { FieldNote, type FieldNoteProps } from "./field-note";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface InputProps extends TextInputProps {
	ref?: Ref<TextInput>;
}

/** A bare text input with the theme's type and colours, in the direction of its text. */
export function Input({ style, ...props }: InputProps): ReactNode {
	const colors = useThemeColors();
	const styles = useStyles();
	return (
		<TextInput
			placeholderTextColor={colors.textSecondary}
			cursorColor={colors.accent}
			{...props}
			style={[styles.input, DIRECTION_STYLES[getTextDirection(props.value ?? "")], style]}
		/>
	);
}

export interface TextFieldProps extends InputProps, FieldNoteProps {
	label: string;
	icon?: IconComponent;
	trailing?: ReactNode;
}

export function TextField({
	label,
	icon,
	hint,
	isHintSatisfied,
	errorText,
	trailing,
	style,
	...props
}: TextFieldProps): ReactNode {
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.field}>
			<Text variant="bodySmall" weight="medium" style={styles.label}>
				{label}
			</Text>
			<View style={[styles.box, isFocused && styles.focusedBox, errorText !== undefined && styles.invalidBox]}>
				{icon && <Icon icon={icon} color="textSecondary" size={20} />}
				<Input
					aria-label={label}
					{...props}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={[styles.boxInput, style]}
				/>
				{trailing}
			</View>
			<FieldNote hint={hint} isHintSatisfied={isHintSatisfied} errorText={errorText} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	// iOS misplaces the text of a single-line input that has a line height.
	input: { ...TYPOGRAPHY.body, lineHeight: undefined, flex: 1, minWidth: 0, padding: 0, color: colors.textPrimary },
	field: { gap: SPACING.sm },
	label: { paddingHorizontal: SPACING.xl },
	box: {
		minHeight: SIZE.control,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingLeft: 14,
		borderRadius: RADIUS.xl,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.surface,
	},
	boxInput: { minHeight: SIZE.touchTarget, paddingVertical: 10, paddingRight: 14 },
	focusedBox: { borderColor: colors.accent, backgroundColor: colors.background },
	invalidBox: { borderColor: colors.danger },
}));
