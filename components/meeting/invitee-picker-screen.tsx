import type { UserProfile } from "@tern/protocol/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberPicker } from "@/components/groups/member-picker";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHardwareBack } from "@/hooks/useHardwareBack";

interface InviteePickerScreenProps {
	invitees: UserProfile[];
	onChange(invitees: UserProfile[]): void;
	onClose(): void;
}

/** A step of the meeting form. */
export function InviteePickerScreen({ invitees, onChange, onClose }: InviteePickerScreenProps): ReactNode {
	const { t } = useTranslation();
	useHardwareBack(onClose);
	return (
		<Screen>
			<ScreenHeader title={t("meetings.form.invitePeople")} onBack={onClose} />
			<MemberPicker selectedUsers={invitees} onChange={onChange}>
				<Button label={t("meetings.form.done")} onPress={onClose} />
			</MemberPicker>
		</Screen>
	);
}
