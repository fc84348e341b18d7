import { PLAN_RULES } from "@tern/protocol/plans";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { Span, Text } from "@/components/ui/text";

export type LegalDocumentName = "terms" | "privacy";

interface PaywallNoticeProps {
	onOpenDocument(name: LegalDocumentName): void;
}

/** The renewal terms, the fair-use limit and the links that the stores require. */
export function PaywallNotice({ onOpenDocument }: PaywallNoticeProps): ReactNode {
	return (
		<Text variant="caption" color="textSecondary" isCentered>
			<Trans
				i18nKey="billing.paywall.footer"
				values={{ fairUseLimit: PLAN_RULES.pro.dailyAssistantReplies }}
				components={{
					terms: <Span role="link" weight="semibold" onPress={() => onOpenDocument("terms")} />,
					privacy: <Span role="link" weight="semibold" onPress={() => onOpenDocument("privacy")} />,
				}}
			/>
		</Text>
	);
}
