import { Canvas, ColorMatrix, Fill, FractalNoise, RadialGradient, vec } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from "react-native";
import { BRAND_GRADIENT } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-context";

/** Copies the red channel to green and blue, and sets a constant opacity. */
const MONOCHROME_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0.2];

/** Film grain over whatever a Skia canvas has drawn so far. */
function Grain(): ReactNode {
	return (
		<Fill blendMode="overlay">
			<FractalNoise freqX={0.9} freqY={0.9} octaves={1} />
			<ColorMatrix matrix={MONOCHROME_MATRIX} />
		</Fill>
	);
}

const BOTTOM_CENTER_ELLIPSE = { centerX: 0.5, centerY: 1, radiusX: 1.7, radiusY: 0.92 };

interface BrandGradientProps {
	/** In fractions of the parent's width and height. */
	ellipse?: typeof BOTTOM_CENTER_ELLIPSE;
}

/** Fills its parent with the brand's dawn gradient. */
export function BrandGradient({ ellipse = BOTTOM_CENTER_ELLIPSE }: BrandGradientProps): ReactNode {
	const [layout, setLayout] = useState<LayoutRectangle>();
	return (
		<View aria-hidden style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
			{layout && layout.width > 0 && (
				<Canvas style={{ width: layout.width, height: layout.height }}>
					<Fill>
						<RadialGradient
							{...BRAND_GRADIENT}
							c={vec(0, 0)}
							r={1}
							transform={[
								{ translateX: layout.width * ellipse.centerX },
								{ translateY: layout.height * ellipse.centerY },
								{ scaleX: layout.width * ellipse.radiusX },
								{ scaleY: layout.height * ellipse.radiusY },
							]}
						/>
					</Fill>
					<Grain />
				</Canvas>
			)}
		</View>
	);
}

interface AssistantGradientProps {
	height: number;
}

/** Two glows from the top corners of its parent, which fade out at `height`. */
export function AssistantGradient({ height }: AssistantGradientProps): ReactNode {
	const { width } = useWindowDimensions();
	const { assistantGradientLeft, assistantGradientRight } = useThemeColors();
	const glows = [
		{ color: assistantGradientLeft, centerX: 0, radiusX: width * 1.3 },
		{ color: assistantGradientRight, centerX: width, radiusX: width * 0.8 },
	];
	return (
		<View aria-hidden style={styles.topLayer}>
			<Canvas style={{ width, height }}>
				{glows.map(({ color, centerX, radiusX }) => (
					<Fill key={color}>
						<RadialGradient
							colors={[color, `${color}00`]}
							positions={[0.25, 1]}
							c={vec(0, 0)}
							r={1}
							transform={[{ translateX: centerX }, { scaleX: radiusX }, { scaleY: height }]}
						/>
					</Fill>
				))}
			</Canvas>
		</View>
	);
}

const styles = StyleSheet.create({
	topLayer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
	container: { position: "absolute", inset: 0, pointerEvents: "none", backgroundColor: BRAND_GRADIENT.colors.at(-1) },
});
