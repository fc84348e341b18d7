import type { CalendarLink } from "@tern/protocol/calendars";
import { ApiError, isTransientErrorCode } from "@tern/protocol/errors";
import type { Task, TaskChangePage } from "@tern/protocol/tasks";
import { Mutex } from "async-mutex";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { TaskMutation } from "@/src/stores/planner-stores";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { getRetryDelayMs } from "./outbox";

const logger = getModuleLogger("planner-sync");

/** Returns the task as the server now has it, or undefined after a deletion. */
async function sendMutation({ api }: AppClient, mutation: TaskMutation): Promise<Task | undefined> {
	if (mutation.type === "create") return (await api.post<Task>("/tasks", mutation.creation)).data;
	if (mutation.type === "update") return (await api.patch<Task>(`/tasks/${mutation.taskId}`, mutation.edit)).data;
	await api.delete(`/tasks/${mutation.taskId}`);
}

async function sendPendingMutations(client: AppClient): Promise<void> {
	const { pendingMutations, serverTasks } = client.stores.planner;
	for (const mutation of pendingMutations.get()) {
		try {
			const task = await sendMutation(client, mutation);
			if (task) serverTasks.set(task.id, task);
			else serverTasks.delete(mutation.taskId);
			await serverTasks.save();
		} catch (error) {
			if (!(error instanceof ApiError) || isTransientErrorCode(error.code)) throw error;
			// Mutations are validated before they are queued, so this is a task that another device deleted.
			logger.info("task mutation refused", { error });
		}
		pendingMutations.set(pendingMutations.get().slice(1));
	}
}

async function pullTaskChanges({ api, stores }: AppClient): Promise<void> {
	const { serverTasks, lastSeenId } = stores.planner;
	for (;;) {
		const params = { lastSeenId: lastSeenId.get() ?? 0 };
		const { data: page } = await api.get<TaskChangePage>("/tasks/changes", { params });
		serverTasks.runTransaction(() => {
			for (const task of page.tasks) serverTasks.set(task.id, task);
			for (const taskId of page.deletedTaskIds) serverTasks.delete(taskId);
		});
		// The position must never reach the disk before the tasks that it covers.
		await serverTasks.save();
		lastSeenId.set(page.nextChangeId);
		if (!page.hasMore) return;
	}
}

export async function refreshCalendarLinks({ api, stores }: AppClient): Promise<void> {
	const response = await api.get<{ calendarLinks: CalendarLink[] }>("/calendar-links");
	stores.planner.calendarLinks.set(response.data.calendarLinks);
}

/** While connected, sends pending task mutations in order and keeps tasks and calendar links current. */
export function startPlannerSync(client: AppClient): Unsubscribe {
	const { socket, stores, queryClient } = client;
	const mutex = new Mutex();
	let isSyncQueued = false;
	let failureCount = 0;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	async function runSync(): Promise<void> {
		isSyncQueued = false;
		clearTimeout(retryTimer);
		if (!socket.connected) return;
		try {
			await sendPendingMutations(client);
			await pullTaskChanges(client);
			await refreshCalendarLinks(client);
			stores.planner.syncError.set(null);
			failureCount = 0;
		} catch (error) {
			logger.info("planner sync failed", { error });
			stores.planner.syncError.set(error);
			failureCount += 1;
			if (socket.connected) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
		}
	}

	function requestSync(): void {
		if (isSyncQueued) return;
		isSyncQueued = true;
		void mutex.runExclusive(runSync);
	}

	socket.on("connect", requestSync);
	socket.on("task:update", requestSync);
	socket.on("calendar:update", ({ hasEventChanges }) => {
		requestSync();
		if (hasEventChanges) void queryClient.invalidateQueries({ queryKey: ["agenda"] });
	});
	return combineSubscriptions(stores.planner.pendingMutations.subscribe(requestSync), () => clearTimeout(retryTimer));
}
