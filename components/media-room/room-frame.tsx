import { StatusBar } from "expo-status-bar";
import Phone from "lucide-react-native/icons/phone";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { SIZE, SPACING } from "@/theme/metrics";
import { ColorSchemeContext, createStylesHook } from "@/theme/theme-context";
import { FloatingVideo } from "./floating-video";
import { PictureInPictureLayer } from "./picture-in-picture-layer";

/** A call or meeting that goes on while the user is on another screen. */
export interface MinimizedRoom {
	label: string;
	status: ReactNode;
	onReturn(): void;
}

function ReturnBar({ label, status, onReturn }: MinimizedRoom): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	// The accent is dark in the light scheme and light in the dark one.
	const statusBarStyle = use(ColorSchemeContext);
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onReturn}
			style={({ pressed }) => [styles.bar, { paddingTop: insets.top }, pressed && styles.pressedBar]}
		>
			<StatusBar style={statusBarStyle} />
			<View style={styles.barContent}>
				<Icon icon={Phone} color="onAccent" size={16} isFilled />
				<Text variant="bodySmall" weight="semibold" color="onAccent" numberOfLines={1} style={styles.fill}>
					{label}
				</Text>
				<Text variant="bodySmall" color="onAccent">
					{status}
				</Text>
			</View>
		</Pressable>
	);
}

function DeniedDeviceDialog(): ReactNode {
	const { t } = useTranslation();
	const { services, stores } = useClient();
	const device = useStoreValue(stores.mediaRoom.deniedDevice);
	if (!device) return null;
	return (
		<ConfirmDialog
			title={t(`mediaRoom.denied.${device}.title`)}
			message={t(`mediaRoom.denied.${device}.message`)}
			confirmLabel={t("common.openSettings")}
			onConfirm={services.system.openSettings}
			onClose={() => stores.mediaRoom.deniedDevice.set(null)}
		/>
	);
}

interface RoomFrameProps {
	minimizedRoom?: MinimizedRoom;
	children: ReactNode;
}

/** Wraps the signed-in app once, with what a room shows on every screen. */
export function RoomFrame({ minimizedRoom, children }: RoomFrameProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	return (
		<View style={styles.fill}>
			{minimizedRoom && <ReturnBar {...minimizedRoom} />}
			<SafeAreaInsetsContext value={minimizedRoom ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
			{minimizedRoom && <FloatingVideo onPress={minimizedRoom.onReturn} />}
			<PictureInPictureLayer />
			<DeniedDeviceDialog />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	fill: { flex: 1 },
	bar: { backgroundColor: colors.accent },
	pressedBar: { opacity: 0.85 },
	barContent: {
		minHeight: SIZE.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
	},
}));
