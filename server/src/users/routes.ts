import { lookupProfilesSchema, searchUsersSchema, updateUserSchema } from "@tern/protocol/users";
import { Router } from "express";
import type { ServerContext } from "../context";
import { getUser, listProfiles, searchProfiles } from "./queries";
import { updateUser } from "./update-user";

export function createUserRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/users/me", async (request, response) => {
		response.json(await getUser(context.database, request.userId));
	});

	router.patch("/users/me", async (request, response) => {
		response.json(await updateUser(context, request.userId, updateUserSchema.parse(request.body)));
	});

	router.get("/users", async (request, response) => {
		const { username } = searchUsersSchema.parse(request.query);
		response.json({ users: await searchProfiles(context.database, request.userId, username) });
	});

	router.post("/users/lookup", async (request, response) => {
		const { userIds } = lookupProfilesSchema.parse(request.body);
		response.json({ users: await listProfiles(context.database, userIds) });
	});

	return router;
}
