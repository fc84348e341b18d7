import type { ReactNode } from "react";
import Svg, { Circle } from "react-native-svg";
import { SIZE } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";

const STROKE_WIDTH = 3;
const CENTER = SIZE.icon / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ProgressRingProps {
	/** From 0 to 100. */
	progress: number;
}

export function ProgressRing({ progress }: ProgressRingProps): ReactNode {
	const { accent } = useThemeColors();
	const circleProps = {
		cx: CENTER,
		cy: CENTER,
		r: RING_RADIUS,
		fill: "none",
		stroke: accent,
		strokeWidth: STROKE_WIDTH,
	};
	return (
		<Svg aria-hidden width={SIZE.icon} height={SIZE.icon}>
			<Circle {...circleProps} opacity={0.2} />
			<Circle
				{...circleProps}
				strokeLinecap="round"
				strokeDasharray={[(CIRCUMFERENCE * progress) / 100, CIRCUMFERENCE]}
				transform={`rotate(-90 ${CENTER} ${CENTER})`}
			/>
		</Svg>
	);
}
