import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { Banner } from "@/components/ui/banner";
import { Span } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { SPACING } from "@/theme/metrics";

/** A reconnection faster than this shows no banner. */
const APPEAR_DELAY_MS = 1_000;

interface ConnectionBannerProps {
	/** What being offline means on this screen. */
	message?: string;
}

export function ConnectionBanner({ message }: ConnectionBannerProps): ReactNode {
	const { t } = useTranslation();
	const isOffline = useStoreValue(useClient().stores.connectionStatus) === "offline";
	const [hasStayedOffline] = useDebounce(isOffline, APPEAR_DELAY_MS);
	if (!isOffline || !hasStayedOffline) return null;
	return (
		<Banner variant="warning" icon={WifiOff} style={styles.banner}>
			<Span weight="semibold">{t("common.offlineTitle")}</Span> {message ?? t("common.offlineMessage")}
		</Banner>
	);
}

const styles = StyleSheet.create({
	banner: { marginHorizontal: SPACING.xl, marginVertical: SPACING.sm },
});
