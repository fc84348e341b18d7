import { Router } from "express";
import type { ServerContext } from "../context";

/** Devices measure their clock offset here, so that they erase a message when the server does. */
export function createTimeRoutes({ clock }: ServerContext): Router {
	return Router().get("/time", (_request, response) => {
		response.json({ now: clock.now() });
	});
}
