import { groupDetailsSchema } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { AvatarPicker } from "@/components/media/avatar-picker";
import { FormExitGuard } from "@/components/ui/exit-guard";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { setConversationAvatar } from "@/src/actions/avatars";
import { updateConversation } from "@/src/actions/conversations";
import { getGroupType } from "@/src/utils/conversation-text";
import { getConversationTitle } from "@/src/utils/names";
import type { ConversationProps } from "./conversation-props";
import { GroupDetailsFields } from "./group-details-fields";

export function EditGroupScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const type = getGroupType(conversation);
	const form = useValidatedForm({
		schema: groupDetailsSchema,
		defaultValues: { title: getConversationTitle(conversation), description: conversation.description },
		onSubmit: (details) => updateConversation(client, conversation.id, details),
	});

	return (
		<FormScreen
			header={<ScreenHeader />}
			illustration={
				<AvatarPicker
					hasPhoto={conversation.avatarUrl !== null}
					onChange={(photo) => setConversationAvatar(client, conversation.id, photo)}
				>
					<ConversationAvatar conversation={conversation} size={72} />
				</AvatarPicker>
			}
			title={t(`groups.${type}.edit`)}
			subtitle={t("groups.editHint")}
			form={form}
			submitLabel={t("common.save")}
		>
			<GroupDetailsFields type={type} control={form.control} />
			<FormExitGuard control={form.control} />
		</FormScreen>
	);
}
