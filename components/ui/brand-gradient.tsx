import { Canvas, ColorMatrix, Fill, FractalNoise, RadialGradient, vec } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { BRAND_GRADIENT } from "@/theme/colors";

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

/** Fills its parent with the brand's dawn gradient, rising from the bottom centre. */
export function BrandGradient(): ReactNode {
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
								{ translateX: layout.width / 2 },
								{ translateY: layout.height },
								{ scaleX: layout.width * 1.7 },
								{ scaleY: layout.height * 0.92 },
							]}
						/>
					</Fill>
					<Grain />
				</Canvas>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { position: "absolute", inset: 0, pointerEvents: "none", backgroundColor: BRAND_GRADIENT.colors.at(-1) },
});
