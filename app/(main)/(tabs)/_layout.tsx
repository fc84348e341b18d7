import { Tabs } from "expo-router/js-tabs";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import Settings from "lucide-react-native/icons/settings";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabBar, type TabDefinition } from "@/components/tab-bar";
import { useClient } from "@/contexts/session-context";
import { useInvitationCount } from "@/hooks/useInvitationCount";
import { useMissedCallCount } from "@/hooks/useMissedCallCount";
import { useRecords } from "@/hooks/useStore";
import { countUnreadChats } from "@/src/utils/chat-list";

export default function TabsLayout(): ReactNode {
	const { t } = useTranslation();
	const unreadChatCount = countUnreadChats(useRecords(useClient().stores.conversations));
	const missedCallCount = useMissedCallCount();
	const invitationCount = useInvitationCount();
	const tabs: TabDefinition[] = [
		{ routeName: "index", label: t("chatList.title"), icon: MessageCircle, badgeCount: unreadChatCount },
		{ routeName: "calls", label: t("calls.title"), icon: Phone, badgeCount: missedCallCount },
		{ routeName: "meetings", label: t("meetings.title"), icon: Video, badgeCount: invitationCount },
		{ routeName: "planner", label: t("planner.title"), icon: CalendarCheck },
		{ routeName: "settings", label: t("settings.title"), icon: Settings },
	];
	return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />} />;
}
