import {
	MAX_REPORT_DETAILS_LENGTH,
	REPORT_REASONS,
	type ReportReason,
	type ReportTarget,
} from "@tern/protocol/reports";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SelectionMark } from "@/components/chat/selection-mark";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useUserName } from "@/hooks/useProfile";
import { sendReport, setUserBlocked } from "@/src/actions/safety";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";

interface ReportSheetProps {
	target: ReportTarget;
	/** The sender of a reported message, whom the user can block in the same step. */
	senderId?: string;
	onClose(): void;
}

export function ReportSheet({ target, senderId, onClose }: ReportSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [reason, setReason] = useState<ReportReason>();
	const [details, setDetails] = useState("");
	const [shouldBlock, setShouldBlock] = useState(false);
	const [isDiscarding, setIsDiscarding] = useState(false);
	const reportedUserId = target.targetType === "user" ? target.userId : senderId;
	const name = useUserName(reportedUserId ?? client.userId);
	const submission = useAction(async () => {
		if (!reason) return;
		// Blocking goes first because it can be repeated, so a retry files no second report.
		if (shouldBlock && reportedUserId) await setUserBlocked(client, reportedUserId, true);
		await sendReport(client, { ...target, reason, details });
		onClose();
		showToast(t("safety.report.sent"));
	});

	return (
		<Sheet
			title={t(`safety.report.title.${target.targetType}`, { name })}
			onClose={details.trim() ? () => setIsDiscarding(true) : onClose}
		>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				<Card footer={t(`safety.report.disclosure.${target.targetType}`)}>
					{REPORT_REASONS.map((option) => (
						<ListRow
							key={option}
							role="radio"
							aria-checked={option === reason}
							title={t(`safety.report.reasons.${option}`)}
							trailing={<SelectionMark isSelected={option === reason} />}
							onPress={() => setReason(option)}
						/>
					))}
				</Card>
				<TextField
					label={t("safety.report.details")}
					value={details}
					maxLength={MAX_REPORT_DETAILS_LENGTH}
					multiline
					onChangeText={setDetails}
				/>
				{reportedUserId !== undefined && (
					<Card>
						<SwitchRow title={t("safety.report.alsoBlock", { name })} isOn={shouldBlock} onChange={setShouldBlock} />
					</Card>
				)}
				<Button
					label={t("safety.report.send")}
					disabled={!reason}
					isBusy={submission.isPending}
					onPress={submission.run}
				/>
			</ScrollView>
			{isDiscarding && <DiscardDialog onConfirm={onClose} onClose={() => setIsDiscarding(false)} />}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
});
