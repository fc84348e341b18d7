import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Icon } from "./icon";
import { Text } from "./text";

interface ToastContentProps {
	text?: string;
	isError?: boolean;
}

function ToastContent({ text, isError }: ToastContentProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="alert" style={styles.toast}>
			{isError && <Icon icon={CircleAlert} color="onPrimary" size={18} />}
			<Text variant="bodySmall" weight="medium" color="onPrimary" style={styles.text}>
				{text}
			</Text>
		</View>
	);
}

const TOAST_CONFIG: ToastConfig = {
	info: ({ text1 }) => <ToastContent text={text1} />,
	error: ({ text1 }) => <ToastContent text={text1} isError />,
	// The library mounts this type before the first toast is shown.
	success: () => null,
};

export function ToastHost(): ReactNode {
	return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.md} />;
}

const useStyles = createStylesHook((colors) => ({
	toast: {
		maxWidth: "90%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.lg,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.primary,
		boxShadow: FLOATING_SHADOW,
	},
	text: { flexShrink: 1 },
}));
