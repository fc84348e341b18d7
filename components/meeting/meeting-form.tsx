import type { Meeting } from "@tern/protocol/meetings";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { UpgradeSheet } from "@/components/billing/upgrade-sheet";
import { navigateBack } from "@/components/ui/back-button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { type MeetingDraft, useMeetingForm } from "@/hooks/useMeetingForm";
import { InviteePickerScreen } from "./invitee-picker-screen";
import { MeetingFields } from "./meeting-fields";

interface MeetingFormProps {
	/** Omitted for a new meeting. */
	meeting?: Meeting;
	draft?: MeetingDraft;
	/** Shown under the fields. */
	children?: ReactNode;
}

export function MeetingForm({ meeting, draft, children }: MeetingFormProps): ReactNode {
	const { t } = useTranslation();
	const form = useMeetingForm(meeting, draft);
	const { control, savedMeeting } = form;
	const { isDirty } = useFormState({ control });
	const invitees = useWatch({ control, name: "invitees" });
	const [isPickingInvitees, setIsPickingInvitees] = useState(false);
	const mode = meeting ? "edit" : "new";

	// Leaves after the render that switches the discard guard off.
	useEffect(() => {
		if (!savedMeeting) return;
		if (mode === "edit") navigateBack();
		else router.replace(`/meeting/${savedMeeting.id}`);
	}, [savedMeeting, mode]);

	return (
		<>
			{isPickingInvitees ? (
				<InviteePickerScreen
					invitees={invitees}
					onChange={form.setInvitees}
					onClose={() => setIsPickingInvitees(false)}
				/>
			) : (
				<FormScreen
					header={<ScreenHeader />}
					title={t(`meetings.form.${mode}.title`)}
					subtitle={t(`meetings.form.${mode}.subtitle`)}
					form={form}
					submitLabel={t(`meetings.form.${mode}.submit`)}
				>
					<MeetingFields
						form={form}
						hasStarted={meeting?.state === "live"}
						onPickInvitees={() => setIsPickingInvitees(true)}
					/>
					{children}
				</FormScreen>
			)}
			<DiscardGuard hasChanges={isDirty && !savedMeeting} />
			{form.exceededLimit && <UpgradeSheet limit={form.exceededLimit} onClose={form.clearExceededLimit} />}
		</>
	);
}
