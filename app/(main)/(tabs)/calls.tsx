import { router } from "expo-router";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type CallFilter, CallHistory } from "@/components/call/call-history";
import { ConnectionBanner } from "@/components/connection-banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { HeaderRow, TabHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { SPACING } from "@/theme/metrics";

const FILTERS: CallFilter[] = ["all", "missed"];

export default function CallsRoute(): ReactNode {
	const { t } = useTranslation();
	const [filter, setFilter] = useState<CallFilter>("all");
	const [query, setQuery] = useState<string>();
	const closeSearch = (): void => setQuery(undefined);
	useHardwareBack(query === undefined ? undefined : closeSearch);

	return (
		<Screen>
			{query === undefined ? (
				<TabHeader title={t("calls.title")}>
					<IconButton icon={Search} label={t("calls.search")} onPress={() => setQuery("")} />
					<IconButton
						icon={PhoneOutgoing}
						label={t("calls.newCall")}
						variant="primary"
						onPress={() => router.navigate("/new-call")}
					/>
				</TabHeader>
			) : (
				<HeaderRow>
					<SearchField label={t("calls.search")} value={query} onChangeText={setQuery} autoFocus />
					<Button label={t("common.cancel")} variant="link" size="small" onPress={closeSearch} />
				</HeaderRow>
			)}
			<View style={styles.controls}>
				<SegmentedControl
					options={FILTERS.map((value) => ({ value, label: t(`calls.filters.${value}`) }))}
					value={filter}
					onChange={setFilter}
				/>
			</View>
			<ConnectionBanner />
			<CallHistory filter={filter} query={query ?? ""} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	controls: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
