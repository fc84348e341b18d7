import { type Identifier, parseIdentifier } from "@tern/protocol/identifiers";
import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import { type ReactNode, useState } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormField, type FormFieldProps } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getDeviceRegionCode } from "@/src/utils/device-locale";

const FIELD_PROPS_BY_KIND = {
	email: { icon: Mail, inputMode: "email", autoComplete: "email" },
	phone: { icon: Phone, inputMode: "tel", autoComplete: "tel" },
} as const;

interface IdentifierFieldProps<Input extends FieldValues, Output>
	extends Pick<FormFieldProps<Input, Output>, "control" | "name" | "onSubmitEditing"> {
	/** When omitted, the user chooses between email and phone. */
	fixedKind?: Identifier["kind"];
}

export function IdentifierField<Input extends FieldValues, Output>({
	fixedKind,
	...props
}: IdentifierFieldProps<Input, Output>): ReactNode {
	const { t } = useTranslation();
	const typedKind = parseIdentifier(
		useWatch({ control: props.control, name: props.name }),
		getDeviceRegionCode(),
	)?.kind;
	// The form keeps its value while the code screen replaces this field.
	const [kind, setKind] = useState(fixedKind ?? typedKind ?? "email");

	return (
		<>
			{!fixedKind && (
				<SegmentedControl
					value={kind}
					onChange={setKind}
					options={[
						{ value: "email", label: t("auth.email.option") },
						{ value: "phone", label: t("auth.phone.option") },
					]}
				/>
			)}
			<FormField
				{...props}
				{...FIELD_PROPS_BY_KIND[kind]}
				label={t(`auth.${kind}.label`)}
				placeholder={t(`auth.${kind}.placeholder`)}
				invalidText={t(`auth.${kind}.invalid`)}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="next"
				trailing={
					typedKind === kind && (
						<View style={styles.check}>
							<Icon icon={Check} color="success" size={20} />
						</View>
					)
				}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	check: { marginRight: 14 },
});
