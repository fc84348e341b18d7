import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";

interface AddedButtonProps {
	title: string;
	/** Opens what was added. */
	onPress(): void;
}

export function AddedButton({ title, onPress }: AddedButtonProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Button
			label={t("planning.added")}
			aria-label={t("planning.addedLabel", { title })}
			icon={Check}
			variant="link"
			size="small"
			onPress={onPress}
		/>
	);
}
