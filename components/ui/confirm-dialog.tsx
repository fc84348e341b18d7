import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAction } from "@/hooks/useAction";
import { MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface ConfirmDialogProps {
	title: string;
	message: string;
	confirmLabel: string;
	isDestructive?: boolean;
	/** The dialog closes when this resolves, and stays open with a toast when it rejects. */
	onConfirm(): Promise<unknown> | unknown;
	onClose(): void;
}

export function ConfirmDialog({
	title,
	message,
	confirmLabel,
	isDestructive,
	onConfirm,
	onClose,
}: ConfirmDialogProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const confirmation = useAction(async () => {
		await onConfirm();
		onClose();
	});

	return (
		<Overlay onClose={onClose} style={styles.overlay}>
			<Animated.View
				role="alertdialog"
				aria-label={title}
				entering={FadeIn.duration(MOTION.fadeMs)}
				style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
			>
				<ScrollView contentContainerStyle={styles.content}>
					<Text role="heading" variant="heading" isCentered>
						{title}
					</Text>
					<Text variant="bodySmall" color="textSecondary" isCentered style={styles.message}>
						{message}
					</Text>
					<Button
						label={confirmLabel}
						variant={isDestructive ? "danger" : "primary"}
						isBusy={confirmation.isPending}
						onPress={confirmation.run}
					/>
					<Button label={t("common.cancel")} variant="secondary" disabled={confirmation.isPending} onPress={onClose} />
				</ScrollView>
			</Animated.View>
		</Overlay>
	);
}

const useStyles = createStylesHook((colors) => ({
	overlay: { alignItems: "center", justifyContent: "center", padding: SPACING.xxxl },
	dialog: {
		width: "100%",
		maxWidth: 320,
		flexShrink: 1,
		borderRadius: RADIUS.xxl,
		backgroundColor: colors.surfaceElevated,
	},
	content: { gap: SPACING.md, padding: SPACING.xxl, paddingTop: SPACING.xxxl },
	message: { marginBottom: SPACING.lg },
}));
