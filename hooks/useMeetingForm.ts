import {
	findExceededLimit,
	type Meeting,
	type MeetingFields,
	type MeetingLimit,
	meetingFieldsSchema,
} from "@tern/protocol/meetings";
import type { UserProfile } from "@tern/protocol/users";
import dayjs from "dayjs";
import { useState } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";
import { useClient } from "@/contexts/session-context";
import { createMeeting, DEFAULT_MEETING_DURATION_MIN, updateMeeting } from "@/src/actions/meetings";
import { playHaptic } from "@/src/utils/haptics";
import { convertToLocalDateTime, localDateTimeSchema } from "@/src/utils/local-date-time";
import { useCurrentUser } from "./useCurrentUser";
import { type FormSubmission, useValidatedForm } from "./useValidatedForm";

const formSchema = meetingFieldsSchema
	.omit({ inviteeIds: true })
	.extend({ startAt: localDateTimeSchema, invitees: z.custom<UserProfile[]>() });

type FormInput = z.input<typeof formSchema>;

export interface MeetingFormState extends FormSubmission {
	control: Control<FormInput, unknown, z.output<typeof formSchema>>;
	/** Set once the form has been saved. */
	savedMeeting?: Meeting;
	/** A setter refuses a value beyond the user's plan, and sets this instead. */
	exceededLimit?: MeetingLimit;
	clearExceededLimit(): void;
	setDuration(durationMin: number): void;
	setInvitees(invitees: UserProfile[]): void;
	setAllowRecording(allowRecording: boolean): void;
}

/** The first values of a new meeting, and the chat that gets its card. */
export interface MeetingDraft extends Partial<Pick<MeetingFields, "title" | "startAt" | "durationMin">> {
	invitees?: UserProfile[];
	conversationId?: string;
}

function getDefaultValues(meeting: Meeting | undefined, draft: MeetingDraft): FormInput {
	const { title, startAt, durationMin } = meeting ?? draft;
	return {
		title: title ?? "",
		startAt: convertToLocalDateTime(startAt ?? dayjs().add(70, "minute").startOf("hour")),
		durationMin: durationMin ?? DEFAULT_MEETING_DURATION_MIN,
		invitees: meeting?.members.filter(({ role }) => role === "invitee").map(({ user }) => user) ?? draft.invitees ?? [],
		allowRecording: meeting?.allowRecording ?? false,
	};
}

/** Edits `meeting`, or schedules a new one when it is omitted. */
export function useMeetingForm(meeting: Meeting | undefined, draft: MeetingDraft = {}): MeetingFormState {
	const client = useClient();
	const { plan } = useCurrentUser();
	const [savedMeeting, setSavedMeeting] = useState<Meeting>();
	const [exceededLimit, setExceededLimit] = useState<MeetingLimit>();
	const isUnchangedStart = (startAt: string): boolean =>
		meeting !== undefined && dayjs(startAt).isSame(meeting.startAt, "minute");

	const form = useValidatedForm({
		schema: formSchema.extend({
			startAt: localDateTimeSchema.refine(
				(startAt) => isUnchangedStart(startAt) || !dayjs().isAfter(startAt, "minute"),
				"is in the past",
			),
		}),
		defaultValues: getDefaultValues(meeting, draft),
		async onSubmit({ invitees, startAt, ...values }) {
			const fields = {
				...values,
				conversationId: draft.conversationId,
				inviteeIds: invitees.map(({ id }) => id),
				startAt: isUnchangedStart(startAt) ? undefined : startAt,
			};
			setSavedMeeting(await (meeting ? updateMeeting(client, meeting.id, fields) : createMeeting(client, fields)));
			playHaptic("success");
		},
	});

	function checkPlanLimits(fields: Partial<MeetingFields>): boolean {
		const limit = findExceededLimit(plan, fields);
		setExceededLimit(limit);
		return limit === undefined;
	}

	return {
		...form,
		savedMeeting,
		exceededLimit,
		clearExceededLimit: () => setExceededLimit(undefined),
		setDuration(durationMin) {
			if (checkPlanLimits({ durationMin })) form.setValue("durationMin", durationMin, { shouldDirty: true });
		},
		setInvitees(invitees) {
			const inviteeIds = invitees.map(({ id }) => id);
			if (checkPlanLimits({ inviteeIds })) form.setValue("invitees", invitees, { shouldDirty: true });
		},
		setAllowRecording(allowRecording) {
			if (checkPlanLimits({ allowRecording })) form.setValue("allowRecording", allowRecording, { shouldDirty: true });
		},
	};
}
