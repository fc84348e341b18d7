import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorText } from "@/src/utils/error-text";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
	error: unknown;
	onRetry(): void;
}

/** For a failure with no content to show instead. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
	const { t } = useTranslation();
	return (
		<EmptyState icon={CircleAlert} variant="danger" title={t("common.errorTitle")} message={getErrorText(error)}>
			<Button label={t("common.tryAgain")} onPress={onRetry} />
		</EmptyState>
	);
}
