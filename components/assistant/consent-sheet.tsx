import { useQuery } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AssistantGradient } from "@/components/ui/brand-gradient";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { updateAccount } from "@/src/actions/account";
import { getDictationLanguageTag } from "@/src/actions/assistant-speech";
import { SPACING } from "@/theme/metrics";

interface ConsentSheetProps {
	onClose(): void;
}

export function ConsentSheet({ onClose }: ConsentSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const languageTag = getDictationLanguageTag(client);
	const { data: isSpeechOnDevice } = useQuery({
		queryKey: ["speech-recognition", "on-device", languageTag],
		queryFn: () => client.services.speechRecognition.canRecognizeOnDevice(languageTag),
	});
	const acceptance = useAction(async () => {
		await updateAccount(client, { assistantConsent: true });
		onClose();
	});
	const speechText = t(isSpeechOnDevice ? "assistant.consent.speech.onDevice" : "assistant.consent.speech.online");

	return (
		<Sheet title={t("assistant.consent.title")} background={<AssistantGradient height={200} />} onClose={onClose}>
			<ScrollView contentContainerStyle={styles.content}>
				<Card footer={t("assistant.consent.footer")}>
					<ListRow
						icon={Sparkles}
						title={t("assistant.consent.model.title")}
						subtitle={t("assistant.consent.model.body")}
					/>
					<ListRow
						icon={Lock}
						title={t("assistant.consent.encryption.title")}
						subtitle={t("assistant.consent.encryption.body")}
					/>
					<ListRow
						icon={MessageCircle}
						title={t("assistant.consent.chats.title")}
						subtitle={t("assistant.consent.chats.body")}
					/>
					<ListRow
						icon={Mic}
						title={t("assistant.consent.speech.title")}
						subtitle={isSpeechOnDevice === undefined ? undefined : speechText}
					/>
				</Card>
			</ScrollView>
			<View style={styles.buttons}>
				<Button label={t("assistant.consent.accept")} isBusy={acceptance.isPending} onPress={acceptance.run} />
				<Button label={t("common.notNow")} variant="plain" onPress={onClose} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.xl },
	buttons: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
