import { type ReactNode, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Overlay } from "./overlay";
import { Text } from "./text";

const DISMISS_DISTANCE = 80;

interface SheetProps {
	title?: string;
	/** Drawn behind the content. */
	background?: ReactNode;
	onClose(): void;
	children: ReactNode;
}

/** A bottom sheet. Content that can overflow brings its own scroll view. */
export function Sheet({ title, background, onClose, children }: SheetProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const offset = useSharedValue(useWindowDimensions().height / 2);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(0, offset.get()) }] }));

	useEffect(() => offset.set(withSpring(0, MOTION.spring)), [offset]);

	const dragGesture = Gesture.Pan()
		.onUpdate((event) => offset.set(event.translationY))
		.onEnd((event) => {
			if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
			offset.set(withSpring(0, MOTION.spring));
		});

	return (
		<Overlay onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + SPACING.xxxl }]}>
			<Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, animatedStyle]}>
				{background}
				<GestureDetector gesture={dragGesture}>
					<View collapsable={false} style={styles.header}>
						<View style={styles.handle} />
						{title !== undefined && (
							<Text role="heading" variant="heading" numberOfLines={2}>
								{title}
							</Text>
						)}
					</View>
				</GestureDetector>
				{children}
			</Animated.View>
		</Overlay>
	);
}

const useStyles = createStylesHook((colors) => ({
	overlay: { justifyContent: "flex-end" },
	sheet: {
		flexShrink: 1,
		overflow: "hidden",
		borderTopLeftRadius: RADIUS.xxl,
		borderTopRightRadius: RADIUS.xxl,
		backgroundColor: colors.surfaceElevated,
	},
	header: { gap: SPACING.lg, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
	handle: {
		alignSelf: "center",
		width: 36,
		height: 5,
		borderRadius: RADIUS.full,
		opacity: 0.5,
		backgroundColor: colors.borderStrong,
	},
}));
