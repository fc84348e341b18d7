import { createTextPayload } from "../../support/chats";
import {
	createChannel,
	createGroup,
	createGroupWithTarget,
	createInviteLink,
	createMessage,
	createPhoto,
	createPoll,
	createScheduledMessage,
	createScheduleInput,
	createUpload,
} from "../fixtures";
import { allowMembers, allowOwner, LISTED_FOR_MEMBERS, LISTED_FOR_OWNER, PRIVATE, PUBLIC, SIGNED_IN } from "./access";

const MEMBERS = allowMembers("not_member");
const ADMINS = allowOwner("not_member");
const READERS = allowMembers("not_found");
const SENDER_OR_ADMIN = allowOwner("not_found");
const TUS_HEADERS = { "Tus-Resumable": "1.0.0", "Content-Type": "application/offset+octet-stream" };

function withMessageId(fields) {
	return ({ messageId }) => ({ messageId, ...fields });
}

export const CHAT_ENDPOINTS = {
	"POST /conversations": {
		access: SIGNED_IN,
		input: (_, { member }) => ({ type: "group", title: "Choir", description: "Tuesdays", memberIds: [member.id] }),
	},
	"GET /conversations": { access: LISTED_FOR_MEMBERS, fixture: createGroup },
	"GET /conversations/:id": { access: MEMBERS, fixture: createGroup },
	"PATCH /conversations/:id": {
		access: ADMINS,
		fixture: createGroup,
		input: { title: "Band", description: "Fridays", disappearSeconds: 86_400 },
	},
	"DELETE /conversations/:id": { access: ADMINS, fixture: createGroup },
	"PATCH /conversations/:id/membership": { access: MEMBERS, fixture: createGroup, input: { muted: true } },
	"PUT /conversations/:id/avatar": { access: ADMINS, fixture: createGroup, input: { mediaId: null } },
	"GET /conversations/:id/members": { access: MEMBERS, fixture: createGroup, input: { query: "a" } },
	"POST /conversations/:id/members": {
		access: ADMINS,
		fixture: createGroup,
		input: (_, { nonMember }) => ({ memberIds: [nonMember.id] }),
	},
	"PATCH /conversations/:id/members/:userId": { access: ADMINS, fixture: createGroup, input: { role: "admin" } },
	"DELETE /conversations/:id/members/:userId": { access: ADMINS, fixture: createGroupWithTarget },
	"GET /conversations/:id/invitees": { access: MEMBERS, fixture: createGroup },

	"GET /conversations/:id/invite-link": { access: ADMINS, fixture: createGroup },
	"POST /conversations/:id/invite-link": { access: ADMINS, fixture: createGroup },
	"DELETE /conversations/:id/invite-link": { access: ADMINS, fixture: createGroup },
	"GET /join/:code": { access: PUBLIC, fixture: createInviteLink },
	"GET /invite-links/:code": { access: { ...SIGNED_IN, nonMember: "allowed" }, fixture: createInviteLink },
	"POST /invite-links/:code/join": {
		access: { anonymous: "unauthenticated", removedMember: "removed_by_admin", nonMember: "allowed" },
		fixture: createInviteLink,
	},

	"GET /conversations/:id/messages": { access: MEMBERS, fixture: createMessage, input: { beforeSequence: 9 } },
	"GET /conversations/:id/pinned-messages": { access: MEMBERS, fixture: createGroup },
	"GET /conversations/:id/messages/:messageId": { access: READERS, fixture: createMessage },
	"GET /conversations/:id/messages/:messageId/info": { access: READERS, fixture: createMessage },
	"GET /messages/search": { access: LISTED_FOR_MEMBERS, fixture: createMessage, input: { query: "hello", offset: 0 } },
	"GET /users/me/export": { access: LISTED_FOR_MEMBERS, fixture: createMessage },
	"POST /reports": {
		access: READERS,
		fixture: createMessage,
		input: withMessageId({ targetType: "message", reason: "spam", details: "Daily" }),
	},

	"message:send": {
		access: ADMINS,
		fixture: createChannel,
		input: ({ id }) => ({ ...createTextPayload(id, "Hello"), replyToId: undefined, forwardedFromId: undefined }),
	},
	"message:sync": { access: MEMBERS, fixture: createGroup, input: ({ id }) => ({ conversationId: id, lastSeenId: 0 }) },
	"message:status": {
		access: MEMBERS,
		fixture: createMessage,
		input: ({ id, messageId }) => ({ conversationId: id, messageId, status: "read" }),
	},
	"message:edit": { access: SENDER_OR_ADMIN, fixture: createMessage, input: withMessageId({ body: "Hi" }) },
	"message:delete": {
		access: SENDER_OR_ADMIN,
		fixture: createMessage,
		input: withMessageId({ deleteScope: "everyone" }),
	},
	"message:cancel": { access: SIGNED_IN, fixture: createMessage, input: ({ clientId }) => ({ clientId }) },
	"message:pin": { access: SENDER_OR_ADMIN, fixture: createMessage, input: withMessageId({ pinned: true }) },
	"reaction:set": { access: READERS, fixture: createMessage, input: withMessageId({ emojiCode: "👍" }) },
	"poll:vote": { access: READERS, fixture: createPoll, input: withMessageId({ optionIndexes: [0] }) },
	"poll:close": { access: SENDER_OR_ADMIN, fixture: createPoll, input: withMessageId({}) },
	typing: { access: MEMBERS, fixture: createGroup, input: ({ id }) => ({ conversationId: id }) },

	"POST /scheduled-messages": { access: ADMINS, fixture: createChannel, input: createScheduleInput },
	"GET /scheduled-messages": { access: LISTED_FOR_OWNER, fixture: createScheduledMessage },
	"PATCH /scheduled-messages/:id": {
		access: PRIVATE,
		fixture: createScheduledMessage,
		input: ({ sendAt }) => ({ body: "Hi", sendAt }),
	},
	"POST /scheduled-messages/:id/send": { access: PRIVATE, fixture: createScheduledMessage },
	"DELETE /scheduled-messages/:id": { access: PRIVATE, fixture: createScheduledMessage },

	// The request is not multipart, so a signed-in user gets as far as the parser.
	"POST /media": { access: { ...SIGNED_IN, owner: "invalid_input" } },
	"GET /media/:id": { access: READERS, fixture: createPhoto, headers: { Range: "bytes=0-9" } },
	"GET /media/:id/thumbnail": { access: READERS, fixture: createPhoto },
	"POST /media/:id/playback-links": { access: READERS, fixture: createPhoto },
	"GET /media/:id/playback": {
		access: { anonymous: "unauthenticated", owner: "unauthenticated" },
		fixture: createPhoto,
		input: (_, { owner }) => ({ token: owner.accessToken }),
	},
	"GET /conversations/:id/media": {
		access: MEMBERS,
		fixture: createGroup,
		input: { category: "file", beforeSequence: 9 },
	},
	// The test server's CORS middleware answers this before the token check.
	"OPTIONS /media/uploads": { access: PUBLIC },
	"POST /media/uploads": {
		access: SIGNED_IN,
		headers: { ...TUS_HEADERS, "Upload-Length": "5", "Upload-Metadata": `kind ${btoa("file")},fileName ${btoa("a")}` },
	},
	"HEAD /media/uploads/:id": {
		access: { ...allowOwner(404, 404), anonymous: 401 },
		fixture: createUpload,
		headers: TUS_HEADERS,
	},
	"PATCH /media/uploads/:id": {
		access: allowOwner(404, 404),
		fixture: createUpload,
		headers: { ...TUS_HEADERS, "Upload-Offset": "5" },
	},
	"DELETE /media/uploads/:id": { access: allowOwner(404, 404), fixture: createUpload, headers: TUS_HEADERS },
	"POST /media/uploads/:id/complete": { access: PRIVATE, fixture: createUpload },
};
