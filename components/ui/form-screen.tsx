import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FormSubmission } from "@/hooks/useValidatedForm";
import { SPACING } from "@/theme/metrics";
import { Button } from "./button";
import { FormError } from "./form-error";
import { Screen } from "./screen";
import { ScrollContent } from "./scroll-content";
import { Text } from "./text";

interface FormScreenProps {
	header: ReactNode;
	illustration?: ReactNode;
	title: string;
	subtitle: string;
	form: FormSubmission;
	submitLabel: string;
	aboveButton?: ReactNode;
	belowButton?: ReactNode;
	children: ReactNode;
}

/** A full-screen form: a large title, the fields, and one main button at the bottom. */
export function FormScreen({
	header,
	illustration,
	title,
	subtitle,
	form,
	submitLabel,
	aboveButton,
	belowButton,
	children,
}: FormScreenProps): ReactNode {
	return (
		<Screen>
			{header}
			{/* Outside the scroll view, where neither the keyboard nor a small screen can hide it. */}
			<View style={styles.error}>
				<FormError text={form.errorText} />
			</View>
			<ScrollContent>
				<View style={styles.body}>
					{illustration}
					<View style={styles.titles}>
						<Text role="heading" variant="largeTitle">
							{title}
						</Text>
						<Text color="textSecondary">{subtitle}</Text>
					</View>
					{children}
				</View>
				{aboveButton}
				<View>
					<Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
					{belowButton}
				</View>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	error: { paddingHorizontal: SPACING.xl },
	body: { flexGrow: 1, gap: SPACING.xl, paddingTop: SPACING.lg },
	titles: { gap: SPACING.sm, marginBottom: SPACING.md },
});
