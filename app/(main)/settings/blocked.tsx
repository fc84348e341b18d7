import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { setUserBlocked } from "@/src/actions/safety";
import { getBlockedUsersQuery } from "@/src/api/block-queries";
import { getDisplayName } from "@/src/utils/names";
import { showErrorToast } from "@/src/utils/toast";

export default function BlockedUsersRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { data: users, error, refetch } = useQuery(getBlockedUsersQuery(client));

	function renderContent(): ReactNode {
		if (!users) return <QueryPlaceholder error={error} onRetry={refetch} />;
		if (users.length === 0)
			return <EmptyState icon={Ban} title={t("safety.emptyTitle")} message={t("safety.emptyMessage")} />;
		return (
			<ScrollContent>
				<Card footer={t("safety.blockMessage")}>
					{users.map((user) => (
						<ListRow
							key={user.id}
							leading={<UserAvatar user={user} size={38} />}
							title={getDisplayName(user)}
							subtitle={`@${user.username}`}
							trailing={
								<Button
									label={t("safety.unblock")}
									aria-label={t("safety.unblockName", { name: getDisplayName(user) })}
									variant="elevated"
									size="small"
									onPress={() => setUserBlocked(client, user.id, false).catch(showErrorToast)}
								/>
							}
						/>
					))}
				</Card>
			</ScrollContent>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("safety.blockedUsers")} />
			{renderContent()}
		</Screen>
	);
}
