import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";

interface LegalDocumentProps {
	name: "terms" | "privacy";
	onBack?(): void;
}

export function LegalDocument({ name, onBack }: LegalDocumentProps): ReactNode {
	const { t } = useTranslation();
	const sections = Object.values(t(`legal.${name}.sections`, { returnObjects: true }));
	return (
		<Screen>
			<ScreenHeader onBack={onBack} title={t(`legal.${name}.title`)} />
			<ScrollContent>
				{sections.map(({ heading, body }) => (
					<View key={heading} style={styles.section}>
						<Text role="heading" variant="heading">
							{heading}
						</Text>
						<Text color="textSecondary" selectable>
							{body}
						</Text>
					</View>
				))}
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
