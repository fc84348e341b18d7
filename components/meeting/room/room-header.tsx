import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Users from "lucide-react-native/icons/users";
import Volume2 from "lucide-react-native/icons/volume-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ElapsedTime, RoomStatus } from "@/components/media-room/room-status";
import { ActionSheet } from "@/components/ui/action-sheet";
import { navigateBack } from "@/components/ui/back-button";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { HeaderRow } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { getMeetingUrl } from "@/src/actions/meetings";
import { setSpeakerOn, switchCamera } from "@/src/calls/media-room/local-media";
import { copyText } from "@/src/utils/clipboard";
import { getMeetingStart } from "@/src/utils/meetings";
import { SIZE } from "@/theme/metrics";
import { HostLabel } from "../host-label";
import type { MeetingProps } from "../meeting-gate";

function OptionsButton({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isOpen, setIsOpen] = useState(false);
	const { isCameraOn } = useStoreValue(client.stores.mediaRoom.localMedia);
	const isSpeakerOn = useStoreValue(client.stores.mediaRoom.isSpeakerOn);
	const flip = useAction(() => switchCamera(client));
	const copyLink = useAction(() => copyText(getMeetingUrl(client, meeting.linkCode)));
	const actions = compact([
		isCameraOn && { label: t("meetings.room.switchCamera"), icon: SwitchCamera, onPress: flip.run },
		{
			label: t(isSpeakerOn ? "meetings.room.speakerOff" : "meetings.room.speakerOn"),
			icon: Volume2,
			onPress: () => setSpeakerOn(client, !isSpeakerOn),
		},
		{ label: t("meetings.room.copyLink"), icon: Link, onPress: copyLink.run },
	]);
	return (
		<>
			<IconButton icon={Ellipsis} label={t("common.options")} onPress={() => setIsOpen(true)} />
			{isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />}
		</>
	);
}

export function RoomHeader({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const participantCount = useStoreValue(useClient().stores.mediaRoom.participants).length + 1;
	return (
		<HeaderRow>
			<IconButton icon={ChevronDown} label={t("meetings.room.minimize")} onPress={navigateBack} />
			<View style={styles.titles}>
				<UserText role="heading" variant="bodyStrong" text={meeting.title} numberOfLines={1} />
				<Text variant="caption" color="textSecondary" numberOfLines={1}>
					<RoomStatus>
						<ElapsedTime startedAt={getMeetingStart(meeting)} /> · <HostLabel hostId={meeting.hostId} />
					</RoomStatus>
				</Text>
			</View>
			<OptionsButton meeting={meeting} />
			<Button
				label={String(participantCount)}
				aria-label={t("meetings.room.participantCount", { count: participantCount })}
				icon={Users}
				variant="secondary"
				size="small"
				onPress={() => router.navigate("/meeting/participants")}
				style={styles.participantsButton}
			/>
		</HeaderRow>
	);
}

const styles = StyleSheet.create({
	titles: { flex: 1 },
	participantsButton: { minHeight: SIZE.touchTarget },
});
