import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { MOTION } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ToastHost } from "./toast-host";

interface OverlayProps {
	/** Called by a tap outside, Android Back and the screen reader's escape gesture. */
	onClose(): void;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

const IsInOverlayModalContext = createContext(false);

/** One native modal for overlays that replace each other. iOS cannot present a modal while it dismisses another. */
export function OverlayModal({ onClose, children }: Omit<OverlayProps, "style">): ReactNode {
	return (
		<Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
			<IsInOverlayModalContext value>{children}</IsInOverlayModalContext>
		</Modal>
	);
}

/** The base of every sheet, dialog and menu. It is open for as long as it is mounted. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isInModal = use(IsInOverlayModalContext);
	const content = (
		<IsInOverlayModalContext value={false}>
			<GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
				<Animated.View entering={FadeIn.duration(MOTION.fadeMs)} style={[StyleSheet.absoluteFill, styles.backdrop]}>
					<Pressable role="button" aria-label={t("common.dismiss")} onPress={onClose} style={styles.fill} />
				</Animated.View>
				<KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={[styles.fill, style]}>
					{children}
				</KeyboardAvoidingView>
				{/* A native modal covers the root's toasts. */}
				<ToastHost />
			</GestureHandlerRootView>
		</IsInOverlayModalContext>
	);
	return isInModal ? content : <OverlayModal onClose={onClose}>{content}</OverlayModal>;
}

const useStyles = createStylesHook((colors) => ({
	fill: { flex: 1 },
	backdrop: { backgroundColor: colors.backdrop },
}));
