import { randomUUID } from "node:crypto";
import type { TeamDetails } from "@tern/protocol/teams";
import type { ServerContext } from "../context";
import type { Database } from "../core/database";
import { changeEntitlements } from "../plans/change-entitlements";
import { requireNoTeam, requirePaidSeats, requireTeamAdmin, requireTeamMember, type TeamRequest } from "./access";
import {
	assignSeat,
	deleteTeamOfAdmin,
	insertTeam,
	insertTeamMember,
	listInvitees,
	listTeamMembers,
	listUserIdsWithTeammates,
	updateTeamName,
} from "./queries";

export async function getTeamDetails(database: Database, request: TeamRequest): Promise<TeamDetails> {
	const team = await requireTeamMember(database, request);
	return {
		...team,
		members: await listTeamMembers(database, team.id),
		invitees: team.adminId === request.userId ? await listInvitees(database, team.id) : [],
	};
}

export async function createTeam(context: ServerContext, userId: string, name: string): Promise<TeamDetails> {
	const teamId = randomUUID();
	const now = context.clock.now();
	await changeEntitlements(context, async (transaction) => {
		await requireNoTeam(transaction, userId);
		const team = await insertTeam(transaction, { id: teamId, name, adminId: userId }, now);
		requirePaidSeats(team);
		await insertTeamMember(transaction, teamId, userId, now);
		await assignSeat(transaction, team, userId);
		return [userId];
	});
	return getTeamDetails(context.database, { userId, teamId });
}

export function renameTeam(context: ServerContext, request: TeamRequest, name: string): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		const team = await requireTeamAdmin(transaction, request);
		await updateTeamName(transaction, team.id, name);
		return listUserIdsWithTeammates(transaction, [team.adminId]);
	});
}

export function deleteTeam(context: ServerContext, request: TeamRequest): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		const { adminId } = await requireTeamAdmin(transaction, request);
		const affectedUserIds = await listUserIdsWithTeammates(transaction, [adminId]);
		await deleteTeamOfAdmin(transaction, adminId);
		return affectedUserIds;
	});
}
