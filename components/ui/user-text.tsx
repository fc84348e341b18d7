import type { ReactNode } from "react";
import { getTextDirection } from "@/src/utils/text-direction";
import { DIRECTION_STYLES } from "@/theme/typography";
import { Text, type TextProps } from "./text";

interface UserTextProps extends TextProps {
	/** Sets the direction, and is the content when there are no children. */
	text: string;
}

/** User-written text, laid out in its own direction. */
export function UserText({ text, style, children = text, ...props }: UserTextProps): ReactNode {
	return (
		<Text {...props} style={[DIRECTION_STYLES[getTextDirection(text)], style]}>
			{children}
		</Text>
	);
}
