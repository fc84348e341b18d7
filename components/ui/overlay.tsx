import {
	createContext,
	type ReactNode,
	type RefObject,
	use,
	useEffect,
	useImperativeHandle,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { recordModalDismissal, runAfterModalDismissal } from "@/src/utils/modal-dismissal";
import { repeatRecentToast } from "@/src/utils/toast";
import { MOTION } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Coverable, CoverContext } from "./cover";
import { ToastHost } from "./toast-host";

interface OverlayProps {
	/** Called by a tap outside, Android Back and the screen reader's escape gesture. */
	onClose(): void;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Set inside an `OverlayModal`. It holds the `onClose` of the overlay that is showing, for Android Back. */
const CloseHandlerContext = createContext<RefObject<(() => void) | null> | null>(null);

/** A native modal. Overlays that replace each other inside one avoid the wait for a dismissal on iOS. */
export function OverlayModal({ onClose, children }: Omit<OverlayProps, "style">): ReactNode {
	const closeHandlerRef = useRef<() => void>(null);
	const { areModalsHidden } = use(CoverContext);
	const [canPresent, setCanPresent] = useState(Platform.OS !== "ios");
	useLayoutEffect(() => runAfterModalDismissal(() => setCanPresent(true)), []);
	useLayoutEffect(() => recordModalDismissal, []);
	return (
		<Modal
			visible={canPresent && !areModalsHidden}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={() => (closeHandlerRef.current ?? onClose)()}
		>
			<CloseHandlerContext value={closeHandlerRef}>
				<Coverable>{children}</Coverable>
			</CloseHandlerContext>
		</Modal>
	);
}

/** The base of every sheet, dialog and menu. It is open for as long as it is mounted. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const closeHandlerRef = use(CloseHandlerContext);
	const isInModal = closeHandlerRef !== null;
	useImperativeHandle(closeHandlerRef, () => onClose, [onClose]);
	useEffect(() => repeatRecentToast, []);
	const content = (
		<CloseHandlerContext value={null}>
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
		</CloseHandlerContext>
	);
	return isInModal ? content : <OverlayModal onClose={onClose}>{content}</OverlayModal>;
}

const useStyles = createStylesHook((colors) => ({
	fill: { flex: 1 },
	backdrop: { backgroundColor: colors.backdrop },
}));
