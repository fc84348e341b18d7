import { router } from "expo-router";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DecryptedContent } from "@/components/assistant/decrypted-content";
import { JunoHome } from "@/components/assistant/juno-home";
import { QuotaBadge } from "@/components/assistant/quota-badge";
import { ConnectionBanner } from "@/components/connection-banner";
import { BackButton } from "@/components/ui/back-button";
import { AssistantGradient } from "@/components/ui/brand-gradient";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { useThreads } from "@/hooks/useAssistantHistory";
import { createId } from "@/src/utils/ids";

export default function JunoRoute(): ReactNode {
	const { t } = useTranslation();
	const threadsQuery = useThreads("recent");
	return (
		<Screen>
			<AssistantGradient height={420} />
			<HeaderRow>
				<BackButton variant="elevated" />
				<View style={styles.quota}>
					<QuotaBadge variant="pill" />
				</View>
				<IconButton
					icon={SquarePen}
					label={t("assistant.topics.new")}
					variant="elevated"
					onPress={() => router.navigate(`/juno/${createId()}`)}
				/>
			</HeaderRow>
			<ConnectionBanner message={t("assistant.offline")} />
			<DecryptedContent query={threadsQuery}>{(threads) => <JunoHome threads={threads} />}</DecryptedContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	quota: { flex: 1, alignItems: "center" },
});
