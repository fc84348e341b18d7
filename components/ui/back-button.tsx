import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonVariant } from "./button";
import { IconButton } from "./icon-button";

/** A screen opened from a link has no history, so it goes to the root. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

interface BackButtonProps {
	variant?: ButtonVariant;
	onPress?(): void;
}

export function BackButton({ variant, onPress = navigateBack }: BackButtonProps): ReactNode {
	const { t } = useTranslation();
	return <IconButton icon={ChevronLeft} label={t("common.back")} variant={variant} onPress={onPress} />;
}
