import { router } from "expo-router";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { Span, Text } from "@/components/ui/text";

const LINK_PROPS = { role: "link", weight: "semibold", color: "textPrimary" } as const;

export function LegalNotice(): ReactNode {
	return (
		<Text variant="caption" color="textSecondary" isCentered>
			<Trans
				i18nKey="auth.signUp.legal"
				components={{
					terms: <Span {...LINK_PROPS} onPress={() => router.navigate("/terms")} />,
					privacy: <Span {...LINK_PROPS} onPress={() => router.navigate("/privacy")} />,
				}}
			/>
		</Text>
	);
}
