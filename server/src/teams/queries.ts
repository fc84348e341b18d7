import type { Team, TeamInvitation, TeamMember } from "@tern/protocol/teams";
import type { UserProfile } from "@tern/protocol/users";
import { type Database, queryIds, queryOptionalRow, queryRow, queryRows } from "../core/database";
import { PROFILE_COLUMNS } from "../users/queries";

const TEAM_COLUMNS = `teams.id, name, admin_id AS "adminId", count_paid_seats(admin_id) AS seats`;

export function findTeamOfMember(database: Database, userId: string): Promise<Team | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${TEAM_COLUMNS} FROM teams JOIN team_members ON team_id = teams.id WHERE user_id = $1`,
		[userId],
	);
}

export function insertTeam(database: Database, { id, name, adminId }: Omit<Team, "seats">, now: Date): Promise<Team> {
	return queryRow(
		database,
		`INSERT INTO teams (id, name, admin_id, activity_counted_at) VALUES ($1, $2, $3, $4) RETURNING ${TEAM_COLUMNS}`,
		[id, name, adminId, now],
	);
}

export async function updateTeamName(database: Database, teamId: string, name: string): Promise<void> {
	await database.query("UPDATE teams SET name = $2 WHERE id = $1", [teamId, name]);
}

export async function deleteTeamOfAdmin(database: Database, adminId: string): Promise<void> {
	await database.query("DELETE FROM teams WHERE admin_id = $1", [adminId]);
}

/** `userIds`, with every member and invitee of their teams. */
export function listUserIdsWithTeammates(database: Database, userIds: string[]): Promise<string[]> {
	return queryIds(
		database,
		`WITH team_ids AS (SELECT team_id FROM team_members WHERE user_id = ANY($1))
		SELECT unnest($1::uuid[]) AS id
		UNION SELECT user_id FROM team_members JOIN team_ids USING (team_id)
		UNION SELECT user_id FROM team_invitations JOIN team_ids USING (team_id)`,
		[userIds],
	);
}

export function listTeamMembers(database: Database, teamId: string): Promise<TeamMember[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS}, has_team_seat(user_id) AS "hasSeat"
		FROM team_members JOIN users ON users.id = user_id
		WHERE team_id = $1 ORDER BY joined_at, username`,
		[teamId],
	);
}

export async function insertTeamMember(database: Database, teamId: string, userId: string, now: Date): Promise<void> {
	await database.query("INSERT INTO team_members (team_id, user_id, joined_at) VALUES ($1, $2, $3)", [
		teamId,
		userId,
		now,
	]);
}

export async function deleteTeamMember(database: Database, userId: string): Promise<void> {
	await database.query("DELETE FROM team_members WHERE user_id = $1", [userId]);
}

/** Returns false when the other members hold all of the team's seats. */
export async function assignSeat(database: Database, team: Team, userId: string): Promise<boolean> {
	const { rowCount } = await database.query(
		`UPDATE team_members SET seat_order = coalesce(seat_order, nextval('team_seat_order'))
		WHERE user_id = $2 AND $3 > (SELECT count(seat_order) FROM team_members WHERE team_id = $1 AND user_id <> $2)`,
		[team.id, userId, team.seats],
	);
	return rowCount === 1;
}

/** Also drops suspended assignments, so that the seat stays free until the admin assigns it. */
export async function unassignSeat(database: Database, team: Team, userId: string): Promise<void> {
	await database.query(
		`UPDATE team_members SET seat_order = NULL
		WHERE team_id = $1 AND user_id <> $3 AND (user_id = $2 OR NOT has_team_seat(user_id))`,
		[team.id, userId, team.adminId],
	);
}

export function listInvitees(database: Database, teamId: string): Promise<UserProfile[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS} FROM team_invitations JOIN users ON users.id = user_id
		WHERE team_id = $1 ORDER BY team_invitations.created_at, username`,
		[teamId],
	);
}

export function listInvitations(database: Database, userId: string): Promise<TeamInvitation[]> {
	return queryRows(
		database,
		`SELECT team_id AS "teamId", teams.name AS "teamName", users.display_name AS "adminName"
		FROM team_invitations JOIN teams ON teams.id = team_id JOIN users ON users.id = admin_id
		WHERE user_id = $1 AND NOT is_blocked(user_id, admin_id)
		ORDER BY team_invitations.created_at DESC`,
		[userId],
	);
}

export async function insertInvitations(
	database: Database,
	teamId: string,
	userIds: string[],
	now: Date,
): Promise<void> {
	await database.query(
		"INSERT INTO team_invitations (team_id, user_id, created_at) SELECT $1, unnest($2::uuid[]), $3",
		[teamId, userIds, now],
	);
}

/** Returns whether the invitation existed. */
export async function deleteInvitation(database: Database, teamId: string, userId: string): Promise<boolean> {
	const { rowCount } = await database.query("DELETE FROM team_invitations WHERE team_id = $1 AND user_id = $2", [
		teamId,
		userId,
	]);
	return rowCount === 1;
}

export async function deleteInvitationsOfUser(database: Database, userId: string): Promise<void> {
	await database.query("DELETE FROM team_invitations WHERE user_id = $1", [userId]);
}
