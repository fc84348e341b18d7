import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { ColorToken } from "@/theme/colors";
import { LOGO } from "@/theme/logo";
import { useThemeColors } from "@/theme/theme-context";

interface LogoProps {
	size: number;
	color: ColorToken;
}

export function Logo({ size, color }: LogoProps): ReactNode {
	return (
		<Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox} fill={useThemeColors()[color]}>
			<Path d={LOGO.wingPath} opacity={LOGO.wingOpacity} />
			<Path d={LOGO.bodyPath} />
		</Svg>
	);
}
