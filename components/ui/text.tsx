import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-context";
import { FONT_FAMILIES, type FontWeight, TYPOGRAPHY, type TypographyName } from "@/theme/typography";

export interface TextProps extends NativeTextProps {
	variant?: TypographyName;
	color?: ColorToken;
	weight?: FontWeight;
	isCentered?: boolean;
}

export function Text({ variant = "body", color = "textPrimary", ...props }: TextProps): ReactNode {
	return <Span variant={variant} color={color} {...props} />;
}

/** One line that shrinks to fit. Only for short labels: React Native ignores `minimumFontScale`. */
export function FittedText(props: TextProps): ReactNode {
	return <Text numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

/** Text inside `Text`. It inherits whatever it does not set. */
export function Span({ variant, color, weight, isCentered, style, ...props }: TextProps): ReactNode {
	const colors = useThemeColors();
	return (
		<NativeText
			{...props}
			style={[
				variant && TYPOGRAPHY[variant],
				color && { color: colors[color] },
				weight && { fontFamily: FONT_FAMILIES[weight] },
				isCentered && { textAlign: "center" },
				style,
			]}
		/>
	);
}
