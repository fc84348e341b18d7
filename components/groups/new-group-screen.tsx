import { groupDetailsSchema } from "@tern/protocol/conversations";
import type { UserProfile } from "@tern/protocol/users";
import { Redirect } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AvatarPicker } from "@/components/media/avatar-picker";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { FormScreen } from "@/components/ui/form-screen";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { setConversationAvatar } from "@/src/actions/avatars";
import { createGroup } from "@/src/actions/groups";
import type { PickedFile } from "@/src/services/media-picker/types";
import { formatMemberCount, type GroupType } from "@/src/utils/conversation-text";
import { playHaptic } from "@/src/utils/haptics";
import { showErrorToast } from "@/src/utils/toast";
import { GroupDetailsFields } from "./group-details-fields";
import { MemberPicker } from "./member-picker";
import { showRefusedUsersToast } from "./refused-users-toast";

interface NewGroupScreenProps {
	type: GroupType;
}

/** Two steps: choose people, then name the group or channel. */
export function NewGroupScreen({ type }: NewGroupScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [step, setStep] = useState<"members" | "details">("members");
	const [selectedUsers, setSelectedUsers] = useState<UserProfile[]>([]);
	const [photo, setPhoto] = useState<PickedFile | null>(null);
	const [createdId, setCreatedId] = useState<string>();
	const form = useValidatedForm({
		schema: groupDetailsSchema,
		defaultValues: { title: "", description: "" },
		async onSubmit(details) {
			const { result: conversationId, refusedUsers } = await createGroup(client, { type, ...details }, selectedUsers);
			// The conversation exists by now, so a failed upload must not keep the form open.
			if (photo) await setConversationAvatar(client, conversationId, photo).catch(showErrorToast);
			playHaptic("success");
			showRefusedUsersToast(refusedUsers);
			setCreatedId(conversationId);
		},
	});
	const { isDirty } = useFormState({ control: form.control });
	const hasChanges = isDirty || selectedUsers.length > 0 || photo !== null;
	useHardwareBack(step === "details" ? () => setStep("members") : undefined);

	if (createdId) return <Redirect href={`/chat/${createdId}`} />;
	if (step === "members") {
		return (
			<Screen>
				<ScreenHeader title={t(`groups.${type}.addMembers`)} />
				<MemberPicker selectedUsers={selectedUsers} onChange={setSelectedUsers}>
					<Button label={t("common.continue")} onPress={() => setStep("details")} />
				</MemberPicker>
				<DiscardGuard hasChanges={hasChanges} />
			</Screen>
		);
	}
	return (
		<FormScreen
			header={
				<ScreenHeader
					title={formatMemberCount({ type, memberCount: selectedUsers.length + 1 })}
					onBack={() => setStep("members")}
				/>
			}
			illustration={
				<AvatarPicker hasPhoto={photo !== null} onChange={async (newPhoto) => setPhoto(newPhoto)}>
					<Avatar id={type} name="" icon={type === "channel" ? Megaphone : Users} imageUri={photo?.uri} size={72} />
				</AvatarPicker>
			}
			title={t(`groups.${type}.new`)}
			subtitle={t(`groups.${type}.createHint`)}
			form={form}
			submitLabel={t(`groups.${type}.create`)}
		>
			<GroupDetailsFields type={type} control={form.control} />
			<DiscardGuard hasChanges={hasChanges} />
		</FormScreen>
	);
}
