import type { Conversation } from "@tern/protocol/conversations";
import { MAX_POLL_QUESTION_LENGTH } from "@tern/protocol/polls";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ExitGuard } from "@/components/ui/exit-guard";
import { FormError } from "@/components/ui/form-error";
import { FormField } from "@/components/ui/form-field";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { sendPoll } from "@/src/actions/messages";
import { pollFormSchema } from "@/src/utils/poll-form";
import { PollOptionFields } from "./poll-option-fields";

interface NewPollScreenProps {
	conversation: Conversation;
}

export function NewPollScreen({ conversation }: NewPollScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { replyToId } = useLocalSearchParams<{ replyToId?: string }>();
	const [isSent, setIsSent] = useState(false);
	const form = useValidatedForm({
		schema: pollFormSchema,
		defaultValues: {
			question: "",
			options: [{ text: "" }, { text: "" }],
			multi: false,
			anonymous: conversation.type === "channel",
		},
		async onSubmit(poll) {
			await sendPoll(client, conversation.id, poll, replyToId);
			setIsSent(true);
		},
	});
	const { question, options = [], multi = false, anonymous = false } = useWatch({ control: form.control });
	const focusOption = (index: number): void => form.setFocus(`options.${index}.text`);

	return (
		<Screen>
			<ScreenHeader title={t("chat.poll.newTitle")} />
			<ScrollContent>
				<FormField
					control={form.control}
					name="question"
					label={t("chat.poll.question")}
					placeholder={t("chat.poll.questionPlaceholder")}
					invalidText={t("chat.poll.questionRequired")}
					maxLength={MAX_POLL_QUESTION_LENGTH}
					autoFocus
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => focusOption(0)}
				/>
				<PollOptionFields control={form.control} focusOption={focusOption} />
				<Card footer={t("chat.poll.anonymousHint")}>
					<SwitchRow title={t("chat.poll.multi")} isOn={multi} onChange={(isOn) => form.setValue("multi", isOn)} />
					<SwitchRow
						title={t("chat.poll.anonymous")}
						isOn={anonymous}
						onChange={(isOn) => form.setValue("anonymous", isOn)}
					/>
				</Card>
				<FormError text={form.errorText} />
				<Button label={t("chat.poll.send")} isBusy={form.isSubmitting} disabled={isSent} onPress={form.submitForm} />
			</ScrollContent>
			<ExitGuard hasChanges={Boolean(question) || options.some(({ text }) => text)} isSaved={isSent} />
		</Screen>
	);
}
