import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProfileForm } from "@/components/account/profile-form";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { ContactsPrompt } from "./contacts-prompt";
import { StepHeader } from "./step-header";

interface OnboardingGateProps {
	children: ReactNode;
}

/** Shows the steps that a new account has left. They are not routes, so Back cannot return to one. */
export function OnboardingGate({ children }: OnboardingGateProps): ReactNode {
	const { t } = useTranslation();
	const { displayName } = useCurrentUser();
	const isContactsPromptPending = useStoreValue(useClient().stores.isContactsPromptPending);

	if (displayName === "")
		return (
			<ProfileForm
				header={<StepHeader step={2} />}
				title={t("auth.profile.title")}
				submitLabel={t("common.continue")}
			/>
		);
	if (isContactsPromptPending) return <ContactsPrompt />;
	return children;
}
