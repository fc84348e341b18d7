import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Spinner } from "@/components/ui/spinner";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/useAction";
import type { PickedFile } from "@/src/services/media-picker/types";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { usePermissionGate } from "./permission-gate";

interface AvatarPickerProps {
	hasPhoto: boolean;
	/** Receives null to remove the photo. */
	onChange(photo: PickedFile | null): Promise<void>;
	/** The avatar. */
	children: ReactNode;
}

export function AvatarPicker({ hasPhoto, onChange, children }: AvatarPickerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { mediaPicker } = useServices();
	const { requestPermissions, permissionDialog } = usePermissionGate();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const change = useAction(onChange);
	const pick = useAction(async (source: "cameraAvatar" | "libraryAvatar") => {
		if (source === "cameraAvatar" && !(await requestPermissions("camera"))) return;
		const [photo] = await mediaPicker.pickFiles(source);
		if (photo) await change.run(photo);
	});
	const removal = {
		label: t("media.avatar.remove"),
		icon: Trash,
		isDestructive: true,
		onPress: () => change.run(null),
	};
	const actions: MenuAction[] = [
		{ label: t("media.avatar.choose"), icon: ImageIcon, onPress: () => pick.run("libraryAvatar") },
		{ label: t("media.attach.camera"), icon: Camera, onPress: () => pick.run("cameraAvatar") },
		...(hasPhoto ? [removal] : []),
	];

	return (
		<>
			<PressableScale
				aria-label={t(hasPhoto ? "media.avatar.change" : "media.avatar.add")}
				disabled={change.isPending}
				onPress={() => setIsMenuOpen(true)}
				style={styles.button}
			>
				{children}
				<View style={styles.badge}>
					{change.isPending ? <Spinner color="onPrimary" /> : <Icon icon={Camera} color="onPrimary" size={15} />}
				</View>
			</PressableScale>
			{isMenuOpen && <ActionSheet actions={actions} onClose={() => setIsMenuOpen(false)} />}
			{permissionDialog}
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	button: { alignSelf: "flex-start" },
	badge: {
		position: "absolute",
		right: -SPACING.sm,
		bottom: -SPACING.xs,
		width: 34,
		height: 34,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		borderWidth: 3,
		borderColor: colors.background,
		backgroundColor: colors.primary,
	},
}));
