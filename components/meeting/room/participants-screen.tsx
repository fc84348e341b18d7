import { FlashList } from "@shopify/flash-list";
import type { RoomParticipant } from "@tern/protocol/media-rooms";
import type { UserProfile } from "@tern/protocol/users";
import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ScreenHeader } from "@/components/ui/screen-header";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { decideAdmission, muteParticipant } from "@/src/actions/meeting-room";
import { shareMeetingLink } from "@/src/actions/meetings";
import { getDisplayName } from "@/src/utils/names";
import type { MeetingProps } from "../meeting-gate";
import { RoomNotices } from "./room-notices";

interface ModerationMenuProps extends MeetingProps {
	user: UserProfile;
	onClose(): void;
}

function ModerationMenu({ meeting, user, onClose }: ModerationMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const mute = useAction(() => muteParticipant(client, meeting.id, user.id));
	const removal = useAction(() => decideAdmission(client, meeting.id, user.id, "denied"));
	return (
		<ActionSheet
			title={getDisplayName(user)}
			message={t("meetings.room.moderationHint")}
			actions={[
				{ label: t("mediaRoom.mute"), icon: MicOff, onPress: mute.run },
				{ label: t("meetings.room.remove"), icon: UserRoundX, isDestructive: true, onPress: removal.run },
			]}
			onClose={onClose}
		/>
	);
}

function InviteRows({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const share = useAction(() => shareMeetingLink(client, meeting));
	return (
		<>
			{meeting.hostId === client.userId && (
				<ListRow
					title={t("meetings.form.invitePeople")}
					icon={UserRoundPlus}
					color="accent"
					onPress={() => router.navigate(`/meeting/${meeting.id}/edit`)}
				/>
			)}
			<ListRow title={t("meetings.shareLink")} icon={Link} color="accent" onPress={share.run} />
		</>
	);
}

export function ParticipantsScreen({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const { mediaRoom } = useClient().stores;
	const currentUser = useCurrentUser();
	const paddingBottom = useSafeAreaInsets().bottom;
	const localMedia = useStoreValue(mediaRoom.localMedia);
	const participants = [{ user: currentUser, isMuted: localMedia.isMuted }, ...useStoreValue(mediaRoom.participants)];
	const [selectedUser, setSelectedUser] = useState<UserProfile>();

	function renderParticipant({ user, isMuted }: Pick<RoomParticipant, "user" | "isMuted">): ReactElement {
		const isSelf = user.id === currentUser.id;
		const name = isSelf ? t("people.you") : getDisplayName(user);
		return (
			<ListRow
				title={name}
				aria-label={isMuted ? t("mediaRoom.mutedName", { name }) : name}
				subtitle={user.id === meeting.hostId ? t("meetings.roles.host") : `@${user.username}`}
				leading={<UserAvatar user={user} size={40} />}
				trailing={<Icon icon={isMuted ? MicOff : Mic} color={isMuted ? "danger" : "textSecondary"} />}
				onPress={meeting.hostId === currentUser.id && !isSelf ? () => setSelectedUser(user) : undefined}
			/>
		);
	}

	return (
		<>
			<ScreenHeader title={t("meetings.room.participantCount", { count: participants.length })} />
			<RoomNotices meeting={meeting} />
			<FlashList
				data={participants}
				keyExtractor={({ user }) => user.id}
				renderItem={({ item }) => renderParticipant(item)}
				ListHeaderComponent={<InviteRows meeting={meeting} />}
				contentContainerStyle={{ paddingBottom }}
			/>
			{selectedUser && (
				<ModerationMenu meeting={meeting} user={selectedUser} onClose={() => setSelectedUser(undefined)} />
			)}
		</>
	);
}
