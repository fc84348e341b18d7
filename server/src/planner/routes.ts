import { agendaQuerySchema } from "@tern/protocol/agenda";
import { createTaskSchema, listTaskChangesSchema, listTasksSchema, updateTaskSchema } from "@tern/protocol/tasks";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { listAgendaEntries } from "./agenda";
import { listTaskChanges, listTasks } from "./task-queries";
import { createTask, deleteTask, updateTask } from "./tasks";

export function createPlannerRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/tasks", async (request, response) => {
		const { statusFilter } = listTasksSchema.parse(request.query);
		response.json({ tasks: await listTasks(context.database, request.userId, context.clock.now(), statusFilter) });
	});

	router.get("/tasks/changes", async (request, response) => {
		const { lastSeenId } = listTaskChangesSchema.parse(request.query);
		response.json(await listTaskChanges(context.database, request.userId, lastSeenId));
	});

	router.post("/tasks", async (request, response) => {
		response.status(201).json(await createTask(context, request.userId, createTaskSchema.parse(request.body)));
	});

	router.patch("/tasks/:id", async (request, response) => {
		const input = updateTaskSchema.parse(request.body);
		response.json(await updateTask(context, request.userId, parseIdParameter(request), input));
	});

	router.delete("/tasks/:id", async (request, response) => {
		await deleteTask(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	router.get("/agenda", async (request, response) => {
		const query = agendaQuerySchema.parse(request.query);
		response.json({ entries: await listAgendaEntries(context.database, request.userId, query) });
	});

	return router;
}
