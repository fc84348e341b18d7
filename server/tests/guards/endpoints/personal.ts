import { grantConsent } from "../../../../dev/server/fakes/calendars/grant-consent";
import { requestReply } from "../../support/assistant";
import { getTimeInMinutes } from "../../support/meetings";
import {
	createCalendarLink,
	createMessage,
	createTask,
	createThread,
	createThreadInput,
	createThreadMessage,
	KEY_FINGERPRINT,
} from "../fixtures";
import { allowMembers, allowOwner, LISTED_FOR_OWNER, PRIVATE, PUBLIC, SIGNED_IN } from "./access";

const TURNS = [{ role: "user", content: "Hello" }];
const TIME = getTimeInMinutes(60);
const TASK_FIELDS = { title: "Taxes", notes: "Soon", deadline: TIME, progress: 10, status: "open", editedAt: TIME };

async function authorizeCalendar({ owner }) {
	return grantConsent((await owner.api.get("/calendar-providers/google")).body, owner.email);
}

export const PERSONAL_ENDPOINTS = {
	"POST /assistant/reply": {
		access: SIGNED_IN,
		input: {
			turns: TURNS,
			topicSummary: "Notes",
			languageTag: "en",
			sharedMessages: [{ author: "Ben", isFromUser: false, text: "Hi" }],
			agenda: { coversUntil: TIME, items: [{ kind: "task", title: "Taxes", deadline: TIME }] },
		},
	},
	"POST /assistant/summary": {
		access: allowOwner("quota_exceeded", "quota_exceeded"),
		fixture: ({ owner }) => requestReply(owner, "Hello"),
		input: { turns: TURNS, topicSummary: "Notes" },
	},
	// The message is text, which needs no ffmpeg, so a member gets as far as the check of its kind.
	"POST /assistant/transcript": {
		access: { ...allowMembers("not_found"), member: "invalid_input" },
		fixture: createMessage,
		input: ({ messageId }) => ({ messageId }),
	},
	"GET /assistant/usage": { access: SIGNED_IN },
	"POST /assistant/key": { access: SIGNED_IN, input: { fingerprint: KEY_FINGERPRINT } },
	"PUT /assistant/key": { access: SIGNED_IN, input: { fingerprint: KEY_FINGERPRINT } },
	"GET /assistant/threads": { access: LISTED_FOR_OWNER, fixture: createThread, input: { limit: 20 } },
	// A client chooses the id of a thread or task, so creating one must not take over another user's.
	"POST /assistant/threads": {
		access: PRIVATE,
		fixture: createThread,
		input: ({ id }) => ({ ...createThreadInput(), id }),
	},
	"PATCH /assistant/threads/:id": { access: PRIVATE, fixture: createThread, input: { encryptedContext: "AAAA" } },
	"DELETE /assistant/threads/:id": { access: PRIVATE, fixture: createThread },
	"GET /assistant/threads/:id/messages": { access: PRIVATE, fixture: createThread },
	"POST /assistant/threads/:id/messages": { access: PRIVATE, fixture: createThread, input: createThreadMessage },

	"POST /tasks": { access: PRIVATE, fixture: createTask, input: ({ id }) => ({ ...TASK_FIELDS, id }) },
	"GET /tasks": { access: LISTED_FOR_OWNER, fixture: createTask, input: { statusFilter: "open" } },
	"GET /tasks/changes": { access: LISTED_FOR_OWNER, fixture: createTask, input: { lastSeenId: 0 } },
	"PATCH /tasks/:id": { access: PRIVATE, fixture: createTask, input: TASK_FIELDS },
	"DELETE /tasks/:id": { access: PRIVATE, fixture: createTask },
	"GET /agenda": {
		access: LISTED_FOR_OWNER,
		fixture: createTask,
		input: () => ({ from: getTimeInMinutes(0), to: getTimeInMinutes(120), timeZone: "UTC", excludeTasks: false }),
	},

	"GET /calendar-providers/:provider": { access: SIGNED_IN, fixture: () => ({ provider: "google" }) },
	"GET /calendar-links/callback": { access: PUBLIC, input: { code: "code", state: "state" } },
	"POST /calendar-links": {
		access: SIGNED_IN,
		fixture: authorizeCalendar,
		input: (grant) => ({ provider: "google", ...grant }),
	},
	"GET /calendar-links": { access: LISTED_FOR_OWNER, fixture: createCalendarLink },
	"POST /calendar-links/sync": { access: SIGNED_IN },
	"DELETE /calendar-links/:id": { access: PRIVATE, fixture: createCalendarLink },
};
