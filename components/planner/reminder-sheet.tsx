import type { Message } from "@tern/protocol/messages";
import { REMINDER_LEAD_MIN } from "@tern/protocol/tasks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/action-sheet";
import { useClient } from "@/contexts/session-context";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { createMessageReminder } from "@/src/actions/linked-tasks";
import { formatTime } from "@/src/utils/dates";
import { playHaptic } from "@/src/utils/haptics";
import { formatDateTime, listTimePresets } from "@/src/utils/time-presets";
import { showErrorToast, showToast } from "@/src/utils/toast";

interface ReminderSheetProps {
	message: Message;
	onClose(): void;
}

export function ReminderSheet({ message, onClose }: ReminderSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const presets = listTimePresets(useCurrentMinute());

	async function setReminder(time: string): Promise<void> {
		await createMessageReminder(client, message, time);
		playHaptic("success");
		showToast(t("planning.reminder.saved", { time: formatDateTime(time) }));
	}

	return (
		<ActionSheet
			title={t("planning.reminder.label")}
			message={t("planning.reminder.message", { count: REMINDER_LEAD_MIN })}
			actions={presets.map(({ label, time }) => ({
				label: `${label}, ${formatTime(time)}`,
				onPress: () => setReminder(time).catch(showErrorToast),
			}))}
			onClose={onClose}
		/>
	);
}
