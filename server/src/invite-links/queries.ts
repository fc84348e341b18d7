import type { InviteLink, InvitePreview } from "@tern/protocol/members";
import { type Database, queryOptionalRow } from "../core/database";

export async function getInviteLink(database: Database, conversationId: string): Promise<InviteLink> {
	const link = await queryOptionalRow<InviteLink>(
		database,
		"SELECT code FROM invite_links WHERE conversation_id = $1",
		[conversationId],
	);
	return link ?? { code: null };
}

export async function upsertInviteLink(database: Database, conversationId: string, code: string): Promise<void> {
	await database.query(
		"INSERT INTO invite_links (conversation_id, code) VALUES ($1, $2) ON CONFLICT (conversation_id) DO UPDATE SET code = $2",
		[conversationId, code],
	);
}

export async function deleteInviteLink(database: Database, conversationId: string): Promise<void> {
	await database.query("DELETE FROM invite_links WHERE conversation_id = $1", [conversationId]);
}

export function findInvitePreview(database: Database, code: string): Promise<InvitePreview | undefined> {
	return queryOptionalRow(
		database,
		`SELECT id AS "conversationId", type, title, description,
			(SELECT count(*) FROM memberships WHERE conversation_id = conversations.id) AS "memberCount"
		FROM invite_links JOIN conversations ON conversations.id = invite_links.conversation_id
		WHERE code = $1`,
		[code],
	);
}
