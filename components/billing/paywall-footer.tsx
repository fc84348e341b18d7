import { PLAN_RULES } from "@tern/protocol/plans";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Span, Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";

export type LegalDocumentName = "terms" | "privacy";

interface PaywallFooterProps {
	onOpenDocument(name: LegalDocumentName): void;
	/** The main button. */
	children: ReactNode;
}

export function PaywallFooter({ onOpenDocument, children }: PaywallFooterProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
			{children}
			<Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.5}>
				<Trans
					i18nKey="billing.paywall.footer"
					values={{ fairUseLimit: PLAN_RULES.pro.dailyAssistantReplies }}
					components={{
						terms: <Span role="link" weight="semibold" onPress={() => onOpenDocument("terms")} />,
						privacy: <Span role="link" weight="semibold" onPress={() => onOpenDocument("privacy")} />,
					}}
				/>
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
