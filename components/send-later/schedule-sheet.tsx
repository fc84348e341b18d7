import { MAX_MESSAGE_LENGTH } from "@tern/protocol/limits";
import { isValidSendTime, type ScheduledFields, scheduledFieldsSchema } from "@tern/protocol/scheduled-messages";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DateTimeField } from "@/components/ui/date-time-field";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { FormError } from "@/components/ui/form-error";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { playHaptic } from "@/src/utils/haptics";
import { convertToLocalDateTime, localDateTimeSchema } from "@/src/utils/local-date-time";
import { formatDateTime, listTimePresets } from "@/src/utils/time-presets";
import { SPACING } from "@/theme/metrics";

const formSchema = scheduledFieldsSchema.extend({
	sendAt: localDateTimeSchema.refine((sendAt) => isValidSendTime(sendAt, Date.now()), "is not a valid send time"),
});

interface ScheduleSheetProps {
	title: string;
	initialFields: ScheduledFields;
	onSubmit(fields: ScheduledFields): Promise<void>;
	onClose(): void;
}

/** The text and time of a new or existing scheduled message. */
export function ScheduleSheet({ title, initialFields, onSubmit, onClose }: ScheduleSheetProps): ReactNode {
	const { t } = useTranslation();
	const presets = listTimePresets(useCurrentMinute());
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const { control, ...form } = useValidatedForm({
		schema: formSchema,
		defaultValues: { body: initialFields.body, sendAt: convertToLocalDateTime(initialFields.sendAt) },
		async onSubmit(fields) {
			await onSubmit(fields);
			onClose();
			playHaptic("success");
			AccessibilityInfo.announceForAccessibility(
				t("planning.sendLater.saved", { time: formatDateTime(fields.sendAt) }),
			);
		},
	});
	const { field: sendAt, fieldState } = useController({ control, name: "sendAt" });
	const isBodyEdited = useWatch({ control, name: "body" }) !== initialFields.body;

	return (
		<Sheet title={title} onClose={isBodyEdited ? () => setIsConfirmingDiscard(true) : onClose}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				<FormField
					control={control}
					name="body"
					label={t("planning.sendLater.body")}
					invalidText={t("planning.sendLater.invalidBody", { maxLength: MAX_MESSAGE_LENGTH })}
					autoFocus={!initialFields.body}
					multiline
					style={styles.body}
				/>
				<DateTimeField
					label={t("planning.sendLater.time")}
					value={sendAt.value}
					errorText={fieldState.error && t("planning.sendLater.invalidTime")}
					onChange={sendAt.onChange}
				/>
				<View style={styles.presets}>
					<ChipGroup>
						{presets.map(({ label, time }) => (
							<Chip
								key={label}
								label={label}
								isSelected={isEqual(convertToLocalDateTime(time), sendAt.value)}
								onPress={() => sendAt.onChange(convertToLocalDateTime(time))}
							/>
						))}
					</ChipGroup>
				</View>
				<FormError text={form.errorText} />
				<Button label={t("planning.sendLater.submit")} isBusy={form.isSubmitting} onPress={form.submitForm} />
			</ScrollView>
			{isConfirmingDiscard && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
	body: { minHeight: 72, maxHeight: 160, textAlignVertical: "top" },
	presets: { marginHorizontal: -SPACING.xl },
});
