import { addStoreSubscription, BUSINESS_5, subscribeUser } from "../../support/billing";
import { addConfirmedIdentifier, createEmailAddress, getLatestCode, PASSWORD } from "../../support/users";
import { createPresence, createTeam, createTeamInvitation, getSession } from "../fixtures";
import { allowMembers, allowOwner, LISTED_FOR_MEMBERS, LISTED_FOR_OWNER, PRIVATE, PUBLIC, SIGNED_IN } from "./access";

const TEAM_ADMIN = allowOwner("not_found");

async function requestResetCode({ server, owner }) {
	await addConfirmedIdentifier(server, owner, owner.email);
	await owner.api.post("/auth/codes", { identifier: owner.email, purpose: "password_reset" });
	return { identifier: owner.email, verificationCode: getLatestCode(server, owner.email) };
}

async function requestIdentifierCode({ server, owner }) {
	await owner.api.post("/users/me/identifiers/codes", { identifier: owner.email });
	return { identifier: owner.email, verificationCode: getLatestCode(server, owner.email) };
}

async function createReceipt({ server, owner }) {
	const subscription = addStoreSubscription(server, owner, { store: "google" });
	return { store: "google", receipt: await server.fakes.stores.google.createReceipt(subscription) };
}

function getOtherUser({ nonMember }) {
	return { userId: nonMember.id, username: nonMember.username };
}

export const ACCOUNT_ENDPOINTS = {
	"GET /": { access: PUBLIC },
	"GET /health": { access: PUBLIC },
	"GET /ready": { access: PUBLIC },
	"GET /privacy": { access: PUBLIC },
	"GET /terms": { access: PUBLIC },
	"GET /invite/:username": { access: PUBLIC, fixture: getOtherUser },

	"POST /auth/signup": {
		access: PUBLIC,
		input: () => ({ identifier: createEmailAddress(), password: PASSWORD, regionCode: "US", timeZone: "UTC" }),
	},
	"POST /auth/signin": {
		access: PUBLIC,
		input: (_, { owner }) => ({ identifier: owner.email, password: PASSWORD, deviceName: "Phone" }),
	},
	"POST /auth/refresh": { access: PUBLIC, input: (_, { owner }) => ({ refreshToken: owner.refreshToken }) },
	"POST /auth/signout": { access: PUBLIC, input: (_, { member }) => ({ refreshToken: member.refreshToken }) },
	"POST /auth/codes": { access: PUBLIC, input: { identifier: "415 555 0142", regionCode: "US", purpose: "signup" } },
	"POST /auth/password-reset": {
		access: PUBLIC,
		fixture: requestResetCode,
		input: (code) => ({ ...code, password: PASSWORD }),
	},
	"POST /auth/password": { access: SIGNED_IN, input: { password: PASSWORD, newPassword: PASSWORD } },
	"POST /auth/delete": { access: SIGNED_IN, input: { password: PASSWORD } },
	"GET /delete-account": { access: PUBLIC },
	"POST /delete-account": {
		access: PUBLIC,
		input: (_, { owner }) => ({ identifier: owner.email, password: PASSWORD, confirmation: "on" }),
	},
	"GET /sessions": { access: LISTED_FOR_OWNER, fixture: getSession },
	"DELETE /sessions": { access: SIGNED_IN },
	"DELETE /sessions/:id": { access: PRIVATE, fixture: getSession },

	"GET /users/me": { access: SIGNED_IN },
	"PATCH /users/me": {
		access: SIGNED_IN,
		input: (_, { owner }) => ({ displayName: "Ana", username: owner.username, readReceipts: true, timeZone: "UTC" }),
	},
	"PUT /users/me/avatar": { access: SIGNED_IN, input: { mediaId: null } },
	"POST /users/me/identifiers/codes": { access: SIGNED_IN, input: { identifier: "+14155550143", password: PASSWORD } },
	"POST /users/me/identifiers": {
		access: allowOwner("invalid_verification_code", "invalid_verification_code"),
		fixture: requestIdentifierCode,
		input: (code) => code,
	},
	"GET /users": { access: SIGNED_IN, input: { username: "a" } },
	"POST /users/lookup": { access: SIGNED_IN, input: (_, { member }) => ({ userIds: [member.id] }) },
	"POST /contacts/match": { access: SIGNED_IN, input: { phoneNumbers: ["+14155550142"] } },
	"GET /blocks": { access: SIGNED_IN },
	"PUT /blocks/:userId": { access: SIGNED_IN, fixture: getOtherUser },
	"DELETE /blocks/:userId": { access: SIGNED_IN, fixture: getOtherUser },
	"GET /presences": { access: LISTED_FOR_MEMBERS, fixture: createPresence },
	presence: { access: SIGNED_IN, input: { online: false } },
	"PUT /push/token": { access: SIGNED_IN, input: { kind: "apns", token: "a".repeat(64) } },
	"PUT /push/settings": {
		access: SIGNED_IN,
		input: { mutedCategories: ["task"], showPreviews: true, showBadge: true },
	},
	"GET /time": { access: SIGNED_IN },

	"GET /billing": { access: SIGNED_IN },
	"POST /billing/receipts": {
		access: allowOwner("subscription_taken", "subscription_taken"),
		fixture: createReceipt,
		input: (receipt) => receipt,
	},
	"POST /billing/notifications/apple": {
		access: { anonymous: "invalid_receipt", owner: "invalid_receipt" },
		input: { signedPayload: "e30.e30.e30" },
	},
	"POST /billing/notifications/google": {
		access: { anonymous: "unauthenticated", owner: "unauthenticated" },
		input: { message: { data: "e30=" } },
	},

	"POST /teams": {
		access: allowOwner("business_required", "business_required"),
		fixture: ({ server, owner }) => subscribeUser(server, owner, { productId: BUSINESS_5 }),
		input: { name: "Studio" },
	},
	"GET /teams/:id": { access: allowMembers("not_found"), fixture: createTeam },
	"PATCH /teams/:id": { access: TEAM_ADMIN, fixture: createTeam, input: { name: "Studio" } },
	"DELETE /teams/:id": { access: TEAM_ADMIN, fixture: createTeam },
	"GET /teams/:id/analytics": { access: TEAM_ADMIN, fixture: createTeam, input: { dayCount: 7 } },
	"PATCH /teams/:id/members/:userId": { access: TEAM_ADMIN, fixture: createTeam, input: { hasSeat: false } },
	"DELETE /teams/:id/members/:userId": { access: TEAM_ADMIN, fixture: createTeam },
	"POST /teams/:id/invitations": {
		access: TEAM_ADMIN,
		fixture: createTeam,
		input: (_, { nonMember }) => ({ userIds: [nonMember.id] }),
	},
	"DELETE /teams/:id/invitations/:userId": { access: TEAM_ADMIN, fixture: createTeam },
	"GET /team-invitations": { access: LISTED_FOR_MEMBERS, fixture: createTeamInvitation },
	"POST /teams/:id/join": { access: allowMembers("not_found"), fixture: createTeamInvitation },
};
