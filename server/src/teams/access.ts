import { ApiError } from "@tern/protocol/errors";
import type { Team } from "@tern/protocol/teams";
import type { Database } from "../core/database";
import { findTeamOfMember } from "./queries";

/** The user who makes a request, and the team that it names. */
export interface TeamRequest {
	userId: string;
	teamId: string;
}

export async function requireTeamMember(database: Database, { userId, teamId }: TeamRequest): Promise<Team> {
	const team = await findTeamOfMember(database, userId);
	if (team?.id !== teamId) throw new ApiError("not_found", `userId=${userId} is not a member of teamId=${teamId}`);
	return team;
}

export async function requireTeamAdmin(database: Database, request: TeamRequest): Promise<Team> {
	const team = await requireTeamMember(database, request);
	if (team.adminId !== request.userId) throw new ApiError("forbidden", `requires the admin of teamId=${team.id}`);
	return team;
}

export async function requireNoTeam(database: Database, userId: string): Promise<void> {
	const team = await findTeamOfMember(database, userId);
	if (team) throw new ApiError("already_in_team", `userId=${userId} is a member of teamId=${team.id}`);
}

export function requirePaidSeats({ adminId, seats }: Team): void {
	if (seats === 0) throw new ApiError("business_required", `adminId=${adminId} has no active Business subscription`);
}
