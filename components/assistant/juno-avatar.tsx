import { type ReactNode, useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { BRAND_GRADIENT } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-context";

const GRADIENT_OFFSETS = [0.06, 0.16, 0.28, 0.48, 0.76, 1];

interface JunoAvatarProps {
	size: number;
}

export function JunoAvatar({ size }: JunoAvatarProps): ReactNode {
	const gradientId = useId();
	const { white } = useThemeColors();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
			<Defs>
				<RadialGradient id={gradientId} cx={24} cy={56.6} r={57} gradientUnits="userSpaceOnUse">
					{BRAND_GRADIENT.colors.map((color, index) => (
						<Stop key={color} offset={GRADIENT_OFFSETS[index]} stopColor={color} />
					))}
				</RadialGradient>
			</Defs>
			<Circle cx={24} cy={24} r={24} fill={`url(#${gradientId})`} />
			<Path d="M26 6.5Q27 13 33.5 14Q27 15 26 21.5Q25 15 18.5 14Q25 13 26 6.5Z" fill={white} />
			<Path d="M26 25.5V31a6 6 0 0 1-7.5 5.8" fill="none" stroke={white} strokeWidth={4} strokeLinecap="round" />
		</Svg>
	);
}
