import { useQuery } from "@tanstack/react-query";
import type { UserProfile } from "@tern/protocol/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ExitGuard } from "@/components/ui/exit-guard";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { addMembers } from "@/src/actions/groups";
import { getMembersQuery } from "@/src/api/group-queries";
import { getGroupType } from "@/src/utils/conversation-text";
import type { ConversationProps } from "./conversation-props";
import { MemberPicker } from "./member-picker";
import { showRefusedUsersToast } from "./refused-users-toast";

export function AddMembersScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [selectedUsers, setSelectedUsers] = useState<UserProfile[]>([]);
	const [isSaved, setIsSaved] = useState(false);
	const { data: members } = useQuery(getMembersQuery(client, conversation.id));
	const addition = useAction(async () => {
		showRefusedUsersToast(await addMembers(client, conversation.id, selectedUsers));
		setIsSaved(true);
	});

	return (
		<Screen>
			<ScreenHeader title={t(`groups.${getGroupType(conversation)}.addMembers`)} />
			<MemberPicker
				selectedUsers={selectedUsers}
				existingUserIds={members?.map(({ id }) => id)}
				onChange={setSelectedUsers}
			>
				<Button
					label={t("groups.add", { count: selectedUsers.length })}
					disabled={selectedUsers.length === 0}
					isBusy={addition.isPending}
					onPress={addition.run}
				/>
			</MemberPicker>
			<ExitGuard hasChanges={selectedUsers.length > 0} isSaved={isSaved} />
		</Screen>
	);
}
