import { ApiError } from "@tern/protocol/errors";
import { MAX_JSON_BODY_BYTES } from "@tern/protocol/limits";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { createDeletionPageRoutes } from "./account/page-routes";
import { createAccountRoutes } from "./account/routes";
import { createAssistantRoutes } from "./assistant/routes";
import { requireAccessToken } from "./auth/middleware";
import { createAuthRoutes, createIdentifierRoutes, createSecurityRoutes } from "./auth/routes";
import { createAvailabilityRoutes } from "./availability/routes";
import { createAvatarRoutes } from "./avatars/routes";
import { createBillingRoutes, createStoreNotificationRoutes } from "./billing/routes";
import { createBlockRoutes } from "./blocks/routes";
import { createCallRoutes } from "./calls/routes";
import { createContactRoutes } from "./contacts/routes";
import type { ServerContext } from "./context";
import { createConversationRoutes } from "./conversations/routes";
import { createErrorHandler } from "./core/http";
import { createTimeRoutes } from "./expiry/routes";
import { createGalleryRoutes } from "./gallery/routes";
import { createMemberRoutes } from "./groups/routes";
import { createInvitePageRoutes } from "./invite-links/page-routes";
import { createInviteLinkRoutes } from "./invite-links/routes";
import { createMediaRoutes, createPlaybackRoutes } from "./media/routes";
import { createMeetingPageRoutes, createMeetingRoutes } from "./meetings/routes";
import { createMessageRoutes } from "./messages/routes";
import { createReadinessRoutes } from "./operations/routes";
import { createPageRoutes, handleInvalidLink } from "./pages/routes";
import { createCalendarCallbackRoutes, createCalendarRoutes } from "./planner/calendars/routes";
import { createPlannerRoutes } from "./planner/routes";
import { createPresenceRoutes } from "./presence/routes";
import { createPushRoutes } from "./push/routes";
import { createReportRoutes } from "./reports/routes";
import { createScheduledMessageRoutes } from "./scheduled-messages/routes";
import { createSearchRoutes } from "./search/routes";
import { createTeamRoutes } from "./teams/routes";
import { createUserRoutes } from "./users/routes";

export function createHttpApp(context: ServerContext, middleware: RequestHandler[]): Express {
	const app = express();
	app.set("trust proxy", context.config.TRUST_PROXY);
	app.set("etag", false);
	app.use(helmet(), ...middleware);
	app.use((_request, response, next) => {
		// Without this, the phone's HTTP cache keeps responses on disk in plain text.
		response.set("Cache-Control", "no-store");
		next();
	});
	app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

	app.get("/health", async (_request, response) => {
		await context.database.query("SELECT 1");
		response.json({ status: "ok" });
	});
	app.use(createReadinessRoutes(context));
	app.use(createPageRoutes());
	app.use(createDeletionPageRoutes(context));
	app.use(createPlaybackRoutes(context));
	app.use(createInvitePageRoutes());
	app.use(createMeetingPageRoutes());
	app.use(["/invite", "/join", "/meet"], handleInvalidLink);
	app.use(createAuthRoutes(context));
	app.use(createCalendarCallbackRoutes());
	app.use(createStoreNotificationRoutes(context));

	// Every route below this line needs an access token.
	app.use(requireAccessToken(context));
	app.use(createIdentifierRoutes(context));
	app.use(createSecurityRoutes(context));
	app.use(createAccountRoutes(context));
	app.use(createUserRoutes(context));
	app.use(createAssistantRoutes(context));
	app.use(createMediaRoutes(context));
	app.use(createAvatarRoutes(context));
	app.use(createBillingRoutes(context));
	app.use(createTeamRoutes(context));
	app.use(createGalleryRoutes(context));
	app.use(createContactRoutes(context));
	app.use(createPlannerRoutes(context));
	app.use(createCalendarRoutes(context));
	app.use(createCallRoutes(context));
	app.use(createMeetingRoutes(context));
	app.use(createPresenceRoutes(context));
	app.use(createPushRoutes(context));
	app.use(createTimeRoutes(context));
	// Before the message routes, where /messages/:id would match /messages/search.
	app.use(createSearchRoutes(context));
	app.use(createBlockRoutes(context));
	app.use(createReportRoutes(context));
	app.use(createConversationRoutes(context));
	app.use(createMemberRoutes(context));
	app.use(createInviteLinkRoutes(context));
	app.use(createMessageRoutes(context));
	app.use(createScheduledMessageRoutes(context));
	app.use(createAvailabilityRoutes(context));

	app.use((request) => {
		throw new ApiError("not_found", `no route for ${request.method} ${request.path}`);
	});
	app.use(createErrorHandler(context.logger));
	return app;
}
