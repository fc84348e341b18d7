import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ColorToken } from "@/theme/colors";
import { SIZE } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";

/** A default import from `lucide-react-native/icons/<name>`. The package's barrel adds 2 MB to the bundle. */
export type IconComponent = LucideIcon;

interface IconProps {
	icon: IconComponent;
	size?: number;
	color?: ColorToken;
	isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = SIZE.icon, color = "textPrimary", isFilled }: IconProps): ReactNode {
	const colorValue = useThemeColors()[color];
	return (
		<Glyph
			aria-hidden
			size={size}
			color={colorValue}
			fill={isFilled ? colorValue : "none"}
			strokeWidth={size < 18 ? 2.2 : 1.9}
		/>
	);
}
