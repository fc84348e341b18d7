import { ApiError } from "@tern/protocol/errors";
import type { Message } from "@tern/protocol/messages";
import type { CreateReportInput, ReportTarget } from "@tern/protocol/reports";
import { compact } from "es-toolkit";
import type { ServerContext } from "../context";
import { findVisibleMessage } from "../messages/queries";
import { requireProfile } from "../users/queries";
import { insertReport, type ReportEvidence } from "./queries";

/** Everything that the sender wrote, one item a line. */
function getReportedText({ body, poll, media }: Message): string {
	return compact([poll?.question ?? body, ...(poll?.options ?? []), media?.fileName]).join("\n");
}

async function collectEvidence(
	{ database, clock }: ServerContext,
	reporterId: string,
	target: ReportTarget,
): Promise<ReportEvidence> {
	switch (target.targetType) {
		case "user": {
			const profile = await requireProfile(database, target.userId);
			return { reportedUserId: profile.id };
		}
		case "message": {
			const message = await findVisibleMessage(database, reporterId, clock.now(), target.messageId);
			if (!message || message.deleted)
				throw new ApiError("not_found", `messageId=${target.messageId} is not visible to the caller`);
			return { reportedUserId: message.senderId, messageId: message.id, content: getReportedText(message) };
		}
		case "assistant_reply":
			return { content: target.text };
	}
}

export async function createReport(
	context: ServerContext,
	reporterId: string,
	input: CreateReportInput,
): Promise<void> {
	await context.rateLimiter.consumePoints("reportsPerUser", reporterId);
	const evidence = await collectEvidence(context, reporterId, input);
	if (evidence.reportedUserId === reporterId) throw new ApiError("forbidden", "the reported user is the caller");
	await insertReport(context.database, reporterId, input, evidence, context.clock.now());
	context.logger.info({ reporterId, targetType: input.targetType }, "report received");
}
