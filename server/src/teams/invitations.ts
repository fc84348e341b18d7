import { ApiError, createFieldError } from "@tern/protocol/errors";
import { MAX_TEAM_SIZE, type Team } from "@tern/protocol/teams";
import { difference, uniq } from "es-toolkit";
import { requireNotBlocked } from "../blocks/queries";
import type { ServerContext } from "../context";
import { changeEntitlements } from "../plans/change-entitlements";
import { pushToUsers } from "../push/send-pushes";
import type { AlertPush } from "../push/types";
import { listProfiles } from "../users/queries";
import { requireNoTeam, requirePaidSeats, requireTeamAdmin, requireTeamMember, type TeamRequest } from "./access";
import {
	assignSeat,
	deleteInvitation,
	insertInvitations,
	insertTeamMember,
	listTeamMembers,
	listUserIdsWithTeammates,
} from "./queries";

const PUSH_TTL_SECONDS = 7 * 86_400;

function createInvitationPush(team: Team): AlertPush {
	return {
		type: "alert",
		category: "group",
		title: team.name,
		body: { en: "You're invited to join this team", es: "Te han invitado a este equipo" },
		data: { route: "/team", tag: `team:${team.id}` },
		ttlSeconds: PUSH_TTL_SECONDS,
	};
}

/** Skips users who are already members or invitees. */
export async function inviteToTeam(context: ServerContext, request: TeamRequest, userIds: string[]): Promise<void> {
	const team = await requireTeamAdmin(context.database, request);
	let inviteeIds: string[] = [];
	await changeEntitlements(context, async (transaction) => {
		requirePaidSeats(await requireTeamAdmin(transaction, request));
		const existingIds = await listUserIdsWithTeammates(transaction, [team.adminId]);
		inviteeIds = difference(uniq(userIds), existingIds);
		const teamSize = existingIds.length + inviteeIds.length;
		if (teamSize > MAX_TEAM_SIZE) {
			throw new ApiError("team_full", `teamSize=${teamSize} exceeds maxTeamSize=${MAX_TEAM_SIZE}`);
		}
		const profiles = await listProfiles(transaction, inviteeIds);
		if (profiles.length < inviteeIds.length) throw createFieldError("userIds", "contains an unknown user");
		await requireNotBlocked(transaction, team.adminId, inviteeIds);
		await insertInvitations(transaction, team.id, inviteeIds, context.clock.now());
		return [team.adminId, ...inviteeIds];
	});
	void pushToUsers(context, inviteeIds, createInvitationPush(team));
}

/** The new member gets a seat when one is free. */
export function acceptInvitation(context: ServerContext, request: TeamRequest): Promise<void> {
	const { userId, teamId } = request;
	return changeEntitlements(context, async (transaction) => {
		const wasInvited = await deleteInvitation(transaction, teamId, userId);
		if (!wasInvited) throw new ApiError("not_found", `userId=${userId} has no invitation to teamId=${teamId}`);
		await requireNoTeam(transaction, userId);
		await insertTeamMember(transaction, teamId, userId, context.clock.now());
		const team = await requireTeamMember(transaction, request);
		await requireNotBlocked(transaction, userId, [team.adminId]);
		await assignSeat(transaction, team, userId);
		return listUserIdsWithTeammates(transaction, [userId]);
	});
}

/** The admin revokes an invitation, and an invitee declines their own. */
export function removeInvitation(context: ServerContext, request: TeamRequest, inviteeId: string): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		if (inviteeId !== request.userId) await requireTeamAdmin(transaction, request);
		if (!(await deleteInvitation(transaction, request.teamId, inviteeId))) return [];
		const members = await listTeamMembers(transaction, request.teamId);
		return [inviteeId, ...members.map(({ id }) => id)];
	});
}
