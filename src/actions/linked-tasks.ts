import type { ActionItem } from "@tern/protocol/meetings";
import type { Message } from "@tern/protocol/messages";
import { REMINDER_LEAD_MIN, type Task } from "@tern/protocol/tasks";
import dayjs from "dayjs";
import type { AppClient } from "@/src/client";
import { getDefaultDeadline, localDateTimeSchema } from "@/src/utils/local-date-time";
import { createTaskDraft } from "@/src/utils/message-tasks";
import { createTask, listTasks } from "./tasks";

/** Creates the task whose deadline reminder is sent at `remindAt`. */
export function createMessageReminder(client: AppClient, message: Message, remindAt: string): Promise<string> {
	const deadline = dayjs(remindAt).add(REMINDER_LEAD_MIN, "minute").toISOString();
	return createTask(client, { ...createTaskDraft(message), deadline });
}

export function findActionItemTask(tasks: readonly Task[], actionItemId: string): Task | undefined {
	return tasks.find(({ source }) => source?.type === "meeting" && source.actionItemId === actionItemId);
}

/** Skips the items that already have a task. */
export async function addActionItems(client: AppClient, meetingId: string, items: ActionItem[]): Promise<void> {
	for (const { id, title, deadline } of items) {
		if (findActionItemTask(listTasks(client), id)) continue;
		await createTask(client, {
			title,
			deadline: deadline && localDateTimeSchema.parse(getDefaultDeadline(deadline)),
			source: { type: "meeting", meetingId, actionItemId: id },
		});
	}
}
