import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProfileForm } from "@/components/account/profile-form";
import { ScreenHeader } from "@/components/ui/screen-header";

export default function ProfileRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<ProfileForm
			header={<ScreenHeader />}
			title={t("settings.profileTitle")}
			submitLabel={t("common.save")}
			hasExitGuard
		/>
	);
}
