import { ApiError } from "@tern/protocol/errors";
import type { Team } from "@tern/protocol/teams";
import type { ServerContext } from "../context";
import type { Database } from "../core/database";
import { changeEntitlements } from "../plans/change-entitlements";
import { requirePaidSeats, requireTeamAdmin, requireTeamMember, type TeamRequest } from "./access";
import { assignSeat, deleteTeamMember, listUserIdsWithTeammates, unassignSeat } from "./queries";

async function requireNonAdminMember(database: Database, teamId: string, memberId: string): Promise<Team> {
	const team = await requireTeamMember(database, { userId: memberId, teamId });
	if (team.adminId === memberId) throw new ApiError("forbidden", `userId=${memberId} is the admin of teamId=${teamId}`);
	return team;
}

/** The admin removes any other member, and a member removes themselves. */
export function removeTeamMember(context: ServerContext, request: TeamRequest, memberId: string): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		if (memberId !== request.userId) await requireTeamAdmin(transaction, request);
		await requireNonAdminMember(transaction, request.teamId, memberId);
		const affectedUserIds = await listUserIdsWithTeammates(transaction, [memberId]);
		await deleteTeamMember(transaction, memberId);
		return affectedUserIds;
	});
}

export function updateSeat(
	context: ServerContext,
	request: TeamRequest,
	memberId: string,
	hasSeat: boolean,
): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		await requireTeamAdmin(transaction, request);
		const team = await requireNonAdminMember(transaction, request.teamId, memberId);
		requirePaidSeats(team);
		if (!hasSeat) {
			await unassignSeat(transaction, team, memberId);
		} else if (!(await assignSeat(transaction, team, memberId))) {
			throw new ApiError("no_free_seat", `all seats=${team.seats} of teamId=${team.id} are assigned`);
		}
		return listUserIdsWithTeammates(transaction, [memberId]);
	});
}
