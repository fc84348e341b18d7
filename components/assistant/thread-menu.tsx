import { MAX_TOPIC_LENGTH } from "@tern/protocol/assistant";
import { createNameSchema } from "@tern/protocol/text";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FormError } from "@/components/ui/form-error";
import { FormField } from "@/components/ui/form-field";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { deleteThread, renameThread } from "@/src/actions/assistant-threads";
import type { AssistantThread } from "@/src/utils/assistant-cipher";
import { SPACING } from "@/theme/metrics";

const renameSchema = z.object({ topic: createNameSchema(MAX_TOPIC_LENGTH) });

interface ThreadMenuProps {
	thread: AssistantThread;
	onDeleted?(): void;
	onClose(): void;
}

function RenameForm({ thread, onClose }: ThreadMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const form = useValidatedForm({
		schema: renameSchema,
		defaultValues: { topic: thread.topic },
		onSubmit: ({ topic }) => renameThread(client, thread.id, topic).then(onClose),
	});
	return (
		<>
			<FormField
				control={form.control}
				name="topic"
				label={t("assistant.topics.name")}
				invalidText={t("assistant.topics.nameInvalid")}
				autoFocus
				selectTextOnFocus
				returnKeyType="done"
				onSubmitEditing={form.submitForm}
			/>
			<FormError text={form.errorText} />
			<Button label={t("common.save")} isBusy={form.isSubmitting} onPress={form.submitForm} />
		</>
	);
}

export function ThreadMenu({ thread, onDeleted, onClose }: ThreadMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
	return (
		<Sheet title={thread.topic} onClose={onClose}>
			<View style={styles.content}>
				{step === "rename" ? (
					<RenameForm thread={thread} onClose={onClose} />
				) : (
					<Card>
						<ListRow icon={Pencil} title={t("assistant.topics.rename")} onPress={() => setStep("rename")} />
						<ListRow icon={Trash} title={t("common.delete")} color="danger" onPress={() => setStep("delete")} />
					</Card>
				)}
			</View>
			{step === "delete" && (
				<ConfirmDialog
					title={t("assistant.topics.deleteTitle")}
					message={t("assistant.topics.deleteMessage")}
					confirmLabel={t("common.delete")}
					isDestructive
					onConfirm={() => deleteThread(client, thread.id).then(onDeleted)}
					onClose={onClose}
				/>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
});
