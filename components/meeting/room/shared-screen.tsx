import type { RoomParticipant } from "@tern/protocol/media-rooms";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import ScreenShare from "lucide-react-native/icons/screen-share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useRemoteVideo } from "@/hooks/useRemoteVideo";
import { getFirstName } from "@/src/utils/names";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface SharedScreenProps {
	presenter: RoomParticipant;
	isExpanded: boolean;
	onChange(isExpanded: boolean): void;
}

export function SharedScreen({ presenter, isExpanded, onChange }: SharedScreenProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { VideoView } = useServices().webRtc;
	const track = useRemoteVideo(presenter.feedId, "screen", "high");
	return (
		<View style={styles.frame}>
			{track && <VideoView track={track} fit="contain" />}
			<View style={styles.label}>
				<Icon icon={ScreenShare} color="white" size={15} />
				<Text variant="caption" weight="medium" color="white" numberOfLines={1} style={styles.labelText}>
					{t("meetings.room.isSharing", { name: getFirstName(presenter.user) })}
				</Text>
			</View>
			<IconButton
				icon={isExpanded ? Minimize2 : Maximize2}
				label={t(isExpanded ? "meetings.room.collapseScreen" : "meetings.room.expandScreen")}
				variant="overlay"
				style={styles.button}
				onPress={() => onChange(!isExpanded)}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	frame: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "space-between",
		marginHorizontal: SPACING.lg,
		marginVertical: SPACING.xs,
		overflow: "hidden",
		borderRadius: RADIUS.lg,
		backgroundColor: colors.surface,
	},
	label: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		margin: SPACING.md,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.mediaOverlay,
	},
	button: { margin: SPACING.md },
	labelText: { flexShrink: 1 },
}));
