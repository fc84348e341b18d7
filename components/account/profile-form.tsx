import { MAX_DISPLAY_NAME_LENGTH, MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from "@tern/protocol/limits";
import { profileSchema } from "@tern/protocol/users";
import AtSign from "lucide-react-native/icons/at-sign";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AvatarPicker } from "@/components/media/avatar-picker";
import { Avatar } from "@/components/ui/avatar";
import { FormExitGuard } from "@/components/ui/exit-guard";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAvatarUri } from "@/hooks/useMediaFile";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { updateAccount } from "@/src/actions/account";
import { setUserAvatar } from "@/src/actions/avatars";

interface ProfileFormProps {
	header: ReactNode;
	title: string;
	submitLabel: string;
	belowButton?: ReactNode;
	/** For a route. The onboarding step has no screen to go back to. */
	hasExitGuard?: boolean;
}

export function ProfileForm({ hasExitGuard, ...screenProps }: ProfileFormProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const user = useCurrentUser();
	const imageUri = useAvatarUri(user.avatarUrl);
	const form = useValidatedForm({
		schema: profileSchema,
		// Until profile setup, the username is a generated one that the user never chose.
		defaultValues: { displayName: user.displayName, username: user.displayName ? user.username : "" },
		onSubmit: (profile) => updateAccount(client, profile),
	});
	const displayName = useWatch({ control: form.control, name: "displayName" }).trim();

	return (
		<FormScreen
			{...screenProps}
			illustration={
				<AvatarPicker hasPhoto={user.avatarUrl !== null} onChange={(photo) => setUserAvatar(client, photo)}>
					<Avatar
						id={user.id}
						name={displayName}
						icon={displayName ? undefined : UserRound}
						imageUri={imageUri}
						size={72}
					/>
				</AvatarPicker>
			}
			subtitle={t("auth.profile.subtitle")}
			form={form}
		>
			<FormField
				control={form.control}
				name="displayName"
				label={t("auth.profile.name")}
				icon={UserRound}
				invalidText={t("auth.profile.nameInvalid", { maxLength: MAX_DISPLAY_NAME_LENGTH })}
				autoComplete="name"
				autoCapitalize="words"
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("username")}
			/>
			<FormField
				control={form.control}
				name="username"
				label={t("auth.profile.username")}
				icon={AtSign}
				hint={t("auth.profile.usernameHint")}
				invalidText={t("auth.profile.usernameInvalid", {
					minLength: MIN_USERNAME_LENGTH,
					maxLength: MAX_USERNAME_LENGTH,
				})}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
				onSubmitEditing={form.submitForm}
			/>
			{hasExitGuard && <FormExitGuard control={form.control} />}
		</FormScreen>
	);
}
