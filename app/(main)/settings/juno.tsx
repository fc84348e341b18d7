import KeyRound from "lucide-react-native/icons/key-round";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConsentSheet } from "@/components/assistant/consent-sheet";
import { RecoveryCode } from "@/components/assistant/recovery-code";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { updateAccount } from "@/src/actions/account";

export default function JunoSettingsRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { assistantConsent } = useCurrentUser();
	const [isAskingConsent, setIsAskingConsent] = useState(false);
	const [isCodeVisible, setIsCodeVisible] = useState(false);
	const withdrawal = useAction(() => updateAccount(client, { assistantConsent: false }));
	return (
		<Screen>
			<ScreenHeader title={t("assistant.name")} />
			<ScrollContent>
				<Card footer={t("assistant.settings.consentHint")}>
					<SwitchRow
						icon={Sparkles}
						title={t("assistant.settings.consent")}
						isOn={assistantConsent}
						onChange={(isOn) => (isOn ? setIsAskingConsent(true) : withdrawal.run())}
					/>
				</Card>
				<Card title={t("assistant.recovery.code")} footer={t("assistant.recovery.codeHint")}>
					{isCodeVisible ? (
						<RecoveryCode />
					) : (
						<ListRow icon={KeyRound} title={t("assistant.recovery.show")} onPress={() => setIsCodeVisible(true)} />
					)}
				</Card>
			</ScrollContent>
			{isAskingConsent && <ConsentSheet onClose={() => setIsAskingConsent(false)} />}
		</Screen>
	);
}
