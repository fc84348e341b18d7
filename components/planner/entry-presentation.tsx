import type { AgendaEntry } from "@tern/protocol/agenda";
import { router } from "expo-router";
import { t } from "i18next";
import Calendar from "lucide-react-native/icons/calendar";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { AgendaJoinButton } from "@/components/meeting/join-buttons";
import type { IconComponent } from "@/components/ui/icon";
import type { ColorToken } from "@/theme/colors";
import { ProgressRing } from "./progress-ring";

interface EntryPresentation {
	title: string;
	color: ColorToken;
	icon: IconComponent;
	/** Names the kind in words, so that it does not rest on colour alone. */
	caption: string;
	/** At the end of the entry's agenda row. It may be a button. */
	trailing?: ReactNode;
	onPress?(): void;
}

/** How each kind of entry looks and acts, in the month grid, the agenda and the day timeline. */
export function getEntryPresentation(entry: AgendaEntry): EntryPresentation {
	switch (entry.kind) {
		case "task":
			return {
				title: entry.title,
				color: "textPrimary",
				icon: CircleCheck,
				caption: t(`planner.calendar.taskCaption.${entry.status}`, { progress: entry.progress }),
				trailing: entry.progress > 0 && <ProgressRing progress={entry.progress} />,
				onPress: () => router.navigate(`/task/${entry.id}`),
			};
		case "meeting":
			return {
				title: entry.title,
				color: "accent",
				icon: Video,
				caption: t(entry.state === "live" ? "meetings.agenda.live" : "meetings.agenda.caption"),
				trailing: entry.state === "live" && <AgendaJoinButton linkCode={entry.linkCode} />,
				onPress: () => router.navigate(`/meeting/${entry.id}`),
			};
		case "event":
			return {
				title: entry.title || t("planner.calendar.untitled"),
				color: "warning",
				icon: Calendar,
				caption: t(`planner.providers.${entry.provider}.name`),
			};
	}
}
