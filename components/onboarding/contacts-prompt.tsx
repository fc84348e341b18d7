import BookUser from "lucide-react-native/icons/book-user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { dismissContactsPrompt, requestContactsAccess } from "@/src/actions/contacts";
import { StepHeader } from "./step-header";

export function ContactsPrompt(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const request = useAction(async () => {
		await requestContactsAccess(client);
		dismissContactsPrompt(client);
	});
	return (
		<Screen>
			<StepHeader step={3} />
			<ScrollContent>
				<EmptyState icon={BookUser} title={t("contacts.promptTitle")} message={t("contacts.promptMessage")} />
				<View>
					<Button label={t("contacts.allow")} isBusy={request.isPending} onPress={request.run} />
					<Button label={t("common.notNow")} variant="link" onPress={() => dismissContactsPrompt(client)} />
				</View>
			</ScrollContent>
		</Screen>
	);
}
