import { SDP } from "../../support/calls";
import { getTimeInMinutes } from "../../support/meetings";
import { createCall, createEndedMeeting, createFeed, createGroup, createLiveMeeting, createMeeting } from "../fixtures";
import { allowMembers, allowOwner, LISTED_FOR_MEMBERS, PRIVATE, PUBLIC, SIGNED_IN } from "./access";

const INVITEES = allowMembers("not_found");
const HOST = allowOwner("not_found");
const LINK_HOLDERS = { ...SIGNED_IN, nonMember: "allowed" };

function withFeedId(fields) {
	return ({ feedId }) => ({ feedId, ...fields });
}

function createMeetingFields(_resource, { member }) {
	const startAt = getTimeInMinutes(60);
	return { title: "Review", startAt, durationMin: 30, inviteeIds: [member.id], allowRecording: false };
}

export const ROOM_ENDPOINTS = {
	"POST /calls": {
		access: allowMembers("not_member"),
		fixture: createGroup,
		input: ({ id }) => ({ conversationId: id, kind: "voice" }),
	},
	"GET /calls": { access: SIGNED_IN, fixture: createCall, input: ({ id }) => ({ beforeCallId: id }) },
	"GET /calls/live": { access: LISTED_FOR_MEMBERS, fixture: createCall },
	"POST /calls/:id/join": { access: INVITEES, fixture: createCall },
	"POST /calls/:id/decline": { access: INVITEES, fixture: createCall },
	"POST /calls/:id/leave": { access: INVITEES, fixture: createCall },
	// `member` is ringing and has not answered.
	"POST /calls/:id/participants": { access: HOST, fixture: createCall, input: ({ userId }) => ({ userId }) },

	"room:join": { access: allowMembers("forbidden"), fixture: createLiveMeeting, input: ({ id }) => ({ roomId: id }) },
	"room:publish": { access: PRIVATE, fixture: createFeed, input: withFeedId({ sdp: SDP }) },
	"room:subscribe": {
		access: PRIVATE,
		fixture: createFeed,
		input: ({ feedId }) => ({ feedId, subscriptions: [{ feedId, source: "camera", layer: "low" }] }),
	},
	"room:answer": { access: PRIVATE, fixture: createFeed, input: withFeedId({ sdp: SDP }) },
	"room:update": { access: PRIVATE, fixture: createFeed, input: withFeedId({ isMuted: true, isCameraOn: false }) },
	"room:leave": { access: SIGNED_IN, fixture: createFeed, input: withFeedId({}) },

	"POST /meetings": {
		access: allowMembers("not_member"),
		fixture: createGroup,
		input: (group, actors) => ({ ...createMeetingFields(group, actors), conversationId: group.id }),
	},
	"GET /meetings": { access: LISTED_FOR_MEMBERS, fixture: createMeeting, input: { period: "upcoming" } },
	"GET /meetings/:id": { access: INVITEES, fixture: createMeeting },
	"PATCH /meetings/:id": { access: HOST, fixture: createMeeting, input: createMeetingFields },
	"POST /meetings/:id/cancel": { access: HOST, fixture: createMeeting },
	"PUT /meetings/:id/response": { access: INVITEES, fixture: createMeeting, input: { response: "accepted" } },
	"GET /meetings/:id/transcript": { access: INVITEES, fixture: createEndedMeeting },
	"POST /meetings/:id/retry": { access: INVITEES, fixture: createEndedMeeting },
	"DELETE /meetings/:id": { access: HOST, fixture: createEndedMeeting },
	"POST /meeting-slots": {
		access: SIGNED_IN,
		input: (_, { member }) => ({
			inviteeIds: [member.id],
			durationMin: 30,
			busyRanges: [{ from: getTimeInMinutes(0), to: getTimeInMinutes(60) }],
		}),
	},

	"GET /meet/:code": { access: PUBLIC, fixture: createMeeting },
	"GET /meeting-links/:code": { access: LINK_HOLDERS, fixture: createMeeting },
	"PUT /meeting-links/:code/request": { access: LINK_HOLDERS, fixture: createMeeting },
	"DELETE /meeting-links/:code/request": { access: LINK_HOLDERS, fixture: createMeeting },

	"POST /meetings/:id/join": { access: INVITEES, fixture: createLiveMeeting, input: { hasSeenRecordingNotice: true } },
	"POST /meetings/:id/leave": { access: INVITEES, fixture: createLiveMeeting },
	"POST /meetings/:id/end": { access: HOST, fixture: createLiveMeeting },
	"PUT /meetings/:id/members/:userId/admission": {
		access: HOST,
		fixture: createLiveMeeting,
		input: { admission: "denied" },
	},
	"POST /meetings/:id/members/:userId/mute": { access: HOST, fixture: createLiveMeeting },
	"PUT /meetings/:id/screen-share": { access: INVITEES, fixture: createLiveMeeting },
	"DELETE /meetings/:id/screen-share": { access: INVITEES, fixture: createLiveMeeting },
	"POST /meetings/:id/recording/start": { access: HOST, fixture: createLiveMeeting },
	"POST /meetings/:id/recording/stop": { access: HOST, fixture: createLiveMeeting },
};
