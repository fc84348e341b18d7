import Link2Off from "lucide-react-native/icons/link-2-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/components/ui/back-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { MessageScreen } from "@/components/ui/message-screen";

export default function NotFoundRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<MessageScreen>
			<EmptyState icon={Link2Off} title={t("common.notFoundTitle")} message={t("common.notFoundMessage")}>
				<Button label={t("common.back")} onPress={navigateBack} />
			</EmptyState>
		</MessageScreen>
	);
}
