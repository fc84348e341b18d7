import { MAX_MEETING_TITLE_LENGTH } from "@tern/protocol/meetings";
import { union } from "es-toolkit/array/union";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { InviteTeamRow } from "@/components/team/invite-team-row";
import { Card } from "@/components/ui/card";
import { DateTimeField } from "@/components/ui/date-time-field";
import { FormField } from "@/components/ui/form-field";
import { ListRow } from "@/components/ui/list-row";
import { SelectRow } from "@/components/ui/select-row";
import { SwitchRow } from "@/components/ui/switch-row";
import type { MeetingFormState } from "@/hooks/useMeetingForm";
import { formatMeetingDuration } from "@/src/utils/meetings";
import { getFirstName } from "@/src/utils/names";
import { FindTimeButton } from "./find-time-button";

const DURATIONS_MIN = [15, 30, 40, 60, 90, 120, 180, 300, 480, 720];

interface MeetingFieldsProps {
	form: MeetingFormState;
	/** The start time and the recording choice are fixed once a meeting has started. */
	hasStarted: boolean;
	onPickInvitees(): void;
}

export function MeetingFields({ form, hasStarted, onPickInvitees }: MeetingFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { control } = form;
	const start = useController({ control, name: "startAt" });
	const [durationMin, invitees, allowRecording] = useWatch({
		control,
		name: ["durationMin", "invitees", "allowRecording"],
	});
	const durations = union(DURATIONS_MIN, [durationMin]).sort((first, second) => first - second);

	return (
		<>
			<FormField
				control={control}
				name="title"
				label={t("meetings.form.title")}
				placeholder={t("meetings.form.titlePlaceholder")}
				invalidText={t("meetings.form.invalidTitle", { maxLength: MAX_MEETING_TITLE_LENGTH })}
				returnKeyType="done"
			/>
			{!hasStarted && (
				<DateTimeField
					label={t("meetings.form.start")}
					value={start.field.value}
					errorText={start.fieldState.error && t("meetings.form.invalidStart")}
					onChange={start.field.onChange}
				/>
			)}
			{!hasStarted && (
				<FindTimeButton
					inviteeIds={invitees.map(({ id }) => id)}
					durationMin={durationMin}
					onSelect={start.field.onChange}
				/>
			)}
			<Card footer={hasStarted ? undefined : t("meetings.form.recordingHint")}>
				<SelectRow
					title={t("meetings.form.duration")}
					icon={Hourglass}
					options={durations.map((value) => ({ value, label: formatMeetingDuration(value) }))}
					value={durationMin}
					onChange={form.setDuration}
				/>
				<ListRow
					title={t("meetings.form.invitees")}
					icon={UserRoundPlus}
					value={invitees.map(getFirstName).join(", ") || t("meetings.form.noInvitees")}
					hasChevron
					onPress={onPickInvitees}
				/>
				<InviteTeamRow invitees={invitees} onChange={form.setInvitees} />
				{!hasStarted && (
					<SwitchRow
						title={t("meetings.form.allowRecording")}
						icon={CircleDot}
						isOn={allowRecording}
						onChange={form.setAllowRecording}
					/>
				)}
			</Card>
		</>
	);
}
