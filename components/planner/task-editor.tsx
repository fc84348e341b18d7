import { MAX_TASK_NOTES_LENGTH, MAX_TASK_TITLE_LENGTH, type Task, taskFieldsSchema } from "@tern/protocol/tasks";
import Check from "lucide-react-native/icons/check";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Controller, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ExitGuard } from "@/components/ui/exit-guard";
import { FormError } from "@/components/ui/form-error";
import { FormField } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { createTask, deleteTask, saveEditedTask } from "@/src/actions/tasks";
import { playHaptic } from "@/src/utils/haptics";
import { convertToLocalDateTime, getDefaultDeadline, localDateTimeSchema } from "@/src/utils/local-date-time";
import type { TaskDraft } from "@/src/utils/message-tasks";
import { SPACING } from "@/theme/metrics";
import { DeadlineField } from "./deadline-field";
import { ProgressField } from "./progress-field";
import { TaskSourceRow } from "./task-source-row";

const formSchema = taskFieldsSchema.pick({ title: true, notes: true }).extend({
	deadline: localDateTimeSchema.nullable(),
	completion: taskFieldsSchema.pick({ progress: true, status: true }),
});

interface TaskEditorProps {
	/** As it was when the editor opened. Omitted for a new task. */
	task?: Task;
	/** The day on which a new task is due at first. */
	date?: string;
	/** The first values of a new task. */
	draft?: TaskDraft;
}

export function TaskEditor({ task, date, draft }: TaskEditorProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isFinished, setIsFinished] = useState(false);
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
	const { title, notes, source } = task ?? draft ?? {};
	const defaultDeadline = date ? getDefaultDeadline(date) : null;

	const { control, ...form } = useValidatedForm({
		schema: formSchema,
		defaultValues: {
			title: title ?? "",
			notes: notes ?? "",
			deadline: task?.deadline ? convertToLocalDateTime(task.deadline) : defaultDeadline,
			completion: { progress: task?.progress ?? 0, status: task?.status ?? "open" },
		},
		async onSubmit({ completion, ...fields }) {
			if (task) await saveEditedTask(client, task, { ...fields, ...completion });
			else await createTask(client, { ...fields, ...completion, source: draft?.source });
			playHaptic("success");
			setIsFinished(true);
		},
	});
	const { isDirty } = useFormState({ control });

	return (
		<Screen>
			<ScreenHeader title={t(task ? "planner.editor.editTitle" : "planner.newTask")}>
				<IconButton
					icon={Check}
					label={t("common.save")}
					variant="primary"
					disabled={form.isSubmitting || isFinished}
					onPress={form.submitForm}
				/>
			</ScreenHeader>
			<ScrollContent>
				<FormError text={form.errorText} />
				<View style={styles.fields}>
					<FormField
						control={control}
						name="title"
						label={t("planner.editor.title")}
						placeholder={t("planner.editor.titlePlaceholder")}
						invalidText={t("planner.editor.invalidTitle", { maxLength: MAX_TASK_TITLE_LENGTH })}
						autoFocus={!title}
						multiline
						submitBehavior="blurAndSubmit"
						returnKeyType="done"
					/>
					<FormField
						control={control}
						name="notes"
						label={t("planner.editor.notes")}
						placeholder={t("planner.editor.notesPlaceholder")}
						invalidText={t("planner.editor.invalidNotes", { maxLength: MAX_TASK_NOTES_LENGTH })}
						multiline
						style={styles.notes}
					/>
					{source && <TaskSourceRow source={source} />}
					<Controller
						control={control}
						name="deadline"
						render={({ field }) => <DeadlineField value={field.value} onChange={field.onChange} />}
					/>
					<Controller
						control={control}
						name="completion"
						render={({ field }) => <ProgressField value={field.value} onChange={field.onChange} />}
					/>
					{task && (
						<Card>
							<ListRow
								icon={Trash}
								color="danger"
								title={t("planner.editor.delete")}
								onPress={() => setIsConfirmingDeletion(true)}
							/>
						</Card>
					)}
				</View>
			</ScrollContent>
			<ExitGuard hasChanges={isDirty} isSaved={isFinished} />
			{task && isConfirmingDeletion && (
				<ConfirmDialog
					title={t("planner.editor.deleteTitle")}
					message={t("planner.editor.deleteMessage")}
					confirmLabel={t("common.delete")}
					isDestructive
					onConfirm={() => deleteTask(client, task.id).then(() => setIsFinished(true))}
					onClose={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.xl },
	notes: { minHeight: 104, maxHeight: 240, textAlignVertical: "top" },
});
