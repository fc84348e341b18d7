import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { SPACING } from "@/theme/metrics";

export function ProfileCard(): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	return (
		<Card>
			<PressableRow
				aria-label={t("settings.editProfile")}
				onPress={() => router.navigate("/settings/profile")}
				style={styles.row}
			>
				<UserAvatar user={user} size={56} />
				<View style={styles.names}>
					<Text variant="heading" numberOfLines={1} style={styles.name}>
						{user.displayName}
					</Text>
					<Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
						@{user.username}
					</Text>
				</View>
				<Icon icon={ChevronRight} color="borderStrong" size={18} />
			</PressableRow>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, padding: 14, paddingLeft: SPACING.xl },
	names: { flex: 1 },
	name: { textAlign: "left" },
});
