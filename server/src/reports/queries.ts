import type { CreateReportInput } from "@tern/protocol/reports";
import type { Database } from "../core/database";

export interface ReportEvidence {
	reportedUserId?: string;
	messageId?: string;
	content?: string;
}

export async function insertReport(
	database: Database,
	reporterId: string,
	{ targetType, reason, details = "" }: CreateReportInput,
	{ reportedUserId, messageId, content }: ReportEvidence,
	now: Date,
): Promise<void> {
	await database.query(
		`INSERT INTO reports (reporter_id, target_type, reported_user_id, message_id, content, reason, details, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		[reporterId, targetType, reportedUserId, messageId, content, reason, details, now],
	);
}
