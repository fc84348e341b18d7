import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProfileForm } from "@/components/account/profile-form";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { signOut } from "@/src/actions/session";
import { ContactsPrompt } from "./contacts-prompt";
import { PromptLink } from "./prompt-link";
import { StepHeader } from "./step-header";

interface OnboardingGateProps {
	children: ReactNode;
}

/** Shows the steps that a new account has left. They are not routes, so Back cannot return to one. */
export function OnboardingGate({ children }: OnboardingGateProps): ReactNode {
	const { t } = useTranslation();
	const { displayName } = useCurrentUser();
	const client = useClient();
	const isContactsPromptPending = useStoreValue(client.stores.isContactsPromptPending);
	const signingOut = useAction(() => signOut(client));

	if (displayName === "")
		return (
			<ProfileForm
				header={<StepHeader step={2} />}
				title={t("auth.profile.title")}
				submitLabel={t("common.continue")}
				belowButton={
					<PromptLink
						prompt={t("settings.signOut.setupPrompt")}
						label={t("settings.signOut.label")}
						onPress={signingOut.run}
					/>
				}
			/>
		);
	if (isContactsPromptPending) return <ContactsPrompt />;
	return children;
}
