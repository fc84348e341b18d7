import type { CalendarLink, CalendarProviderName } from "@tern/protocol/calendars";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "./useStore";

interface LinkedCalendar extends Pick<CalendarLink, "state" | "lastSyncAt"> {
	provider: CalendarProviderName;
	/** The device calendar has none. */
	accountLabel?: string;
}

/** The account's Google and Outlook links, then this phone's own. */
export function useCalendarLinks(): LinkedCalendar[] {
	const { planner } = useClient().stores;
	const hostedLinks = useStoreValue(planner.calendarLinks);
	const deviceLink = useStoreValue(planner.deviceLink);
	return deviceLink ? [...hostedLinks, { ...deviceLink, provider: "device" }] : hostedLinks;
}
