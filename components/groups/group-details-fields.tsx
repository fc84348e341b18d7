import {
	type GroupDetails,
	MAX_CONVERSATION_DESCRIPTION_LENGTH,
	MAX_CONVERSATION_TITLE_LENGTH,
} from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/ui/form-field";
import type { GroupType } from "@/src/utils/conversation-text";

interface GroupDetailsFieldsProps {
	type: GroupType;
	control: Control<GroupDetails, unknown, GroupDetails>;
}

export function GroupDetailsFields({ type, control }: GroupDetailsFieldsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<FormField
				control={control}
				name="title"
				label={t(`groups.${type}.name`)}
				invalidText={t("groups.nameInvalid", { maxLength: MAX_CONVERSATION_TITLE_LENGTH })}
				autoCapitalize="words"
			/>
			<FormField
				control={control}
				name="description"
				label={t("groups.description")}
				invalidText={t("groups.descriptionInvalid", { maxLength: MAX_CONVERSATION_DESCRIPTION_LENGTH })}
				multiline
			/>
		</>
	);
}
