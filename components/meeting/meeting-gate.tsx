import { useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import type { Meeting } from "@tern/protocol/meetings";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { getMeetingQuery } from "@/src/api/meeting-queries";

export interface MeetingProps {
	meeting: Meeting;
}

interface MeetingGateProps {
	children(meeting: Meeting): ReactNode;
}

/** Loads the meeting that the route's `id` names. */
export function MeetingGate({ children }: MeetingGateProps): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { data: meeting, error, refetch } = useQuery(getMeetingQuery(useClient(), id));
	if (meeting && !hasErrorCode(error, "not_found")) return children(meeting);
	return (
		<Screen>
			<ScreenHeader />
			<QueryPlaceholder error={error} onRetry={refetch} />
		</Screen>
	);
}
