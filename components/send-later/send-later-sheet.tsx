import type { ScheduledFields } from "@tern/protocol/scheduled-messages";
import dayjs from "dayjs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { scheduleMessage } from "@/src/actions/scheduled-messages";
import { createId } from "@/src/utils/ids";
import { ScheduleSheet } from "./schedule-sheet";

interface SendLaterSheetProps {
	conversationId: string;
	draftText: string;
	replyToId?: string;
	/** Called once the server holds the message. */
	onScheduled(): void;
	onClose(): void;
}

export function SendLaterSheet({
	conversationId,
	draftText,
	replyToId,
	onScheduled,
	onClose,
}: SendLaterSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [clientId] = useState(createId);
	const sendAt = dayjs(useCurrentMinute()).add(1, "hour").toISOString();

	async function handleSubmit(fields: ScheduledFields): Promise<void> {
		await scheduleMessage(client, { ...fields, conversationId, clientId, replyToId });
		onScheduled();
	}

	return (
		<ScheduleSheet
			title={t("planning.sendLater.title")}
			initialFields={{ body: draftText, sendAt }}
			onSubmit={handleSubmit}
			onClose={onClose}
		/>
	);
}
