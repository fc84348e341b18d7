import { type CreatePollInput, MAX_POLL_OPTION_LENGTH, MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from "@tern/protocol/polls";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { type Control, useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Card } from "@/components/ui/card";
import { FormField } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import type { PollFormValues } from "@/src/utils/poll-form";

interface PollOptionFieldsProps {
	control: Control<PollFormValues, unknown, CreatePollInput>;
	focusOption(index: number): void;
}

export function PollOptionFields({ control, focusOption }: PollOptionFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({ control, name: "options" });
	const options = useWatch({ control, name: "options" });

	/** Moves to the next option. After the last one, adds another unless it is blank. */
	function handleSubmitOption(index: number): void {
		if (index < fields.length - 1) focusOption(index + 1);
		else if (options[index]?.text.trim() && fields.length < MAX_POLL_OPTIONS) append({ text: "" });
		else Keyboard.dismiss();
	}

	return (
		<>
			{fields.map((field, index) => (
				<FormField
					key={field.id}
					control={control}
					name={`options.${index}.text`}
					label={t("chat.poll.option", { number: index + 1 })}
					invalidText={t(options[index]?.text.trim() ? "chat.poll.optionDuplicate" : "chat.poll.optionRequired")}
					maxLength={MAX_POLL_OPTION_LENGTH}
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => handleSubmitOption(index)}
					trailing={
						fields.length > MIN_POLL_OPTIONS && (
							<IconButton
								icon={X}
								label={t("chat.poll.removeOption", { number: index + 1 })}
								variant="plain"
								onPress={() => remove(index)}
							/>
						)
					}
				/>
			))}
			<Card footer={t("chat.poll.remainingOptions", { count: MAX_POLL_OPTIONS - fields.length })}>
				{fields.length < MAX_POLL_OPTIONS && (
					<ListRow icon={Plus} color="accent" title={t("chat.poll.addOption")} onPress={() => append({ text: "" })} />
				)}
			</Card>
		</>
	);
}
