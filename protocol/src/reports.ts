import { z } from "zod";
import { createRequiredTextSchema, createTextSchema, idSchema } from "./text";

export const REPORT_REASONS = ["spam", "harassment", "inappropriate", "other"] as const;
export const MAX_REPORT_DETAILS_LENGTH = 1_000;
const MAX_REPORTED_REPLY_LENGTH = 100_000;

const explanationSchema = z.object({
	reason: z.enum(REPORT_REASONS),
	details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).optional(),
});

const reportTargetSchema = z.discriminatedUnion("targetType", [
	z.object({ targetType: z.literal("user"), userId: idSchema }),
	z.object({ targetType: z.literal("message"), messageId: idSchema }),
	// The server holds assistant replies only as ciphertext, so the device sends the text.
	z.object({ targetType: z.literal("assistant_reply"), text: createRequiredTextSchema(MAX_REPORTED_REPLY_LENGTH) }),
]);

export const createReportSchema = reportTargetSchema.and(explanationSchema);

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type CreateReportInput = z.infer<typeof createReportSchema>;
