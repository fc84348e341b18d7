import { useQuery } from "@tanstack/react-query";
import type { Conversation } from "@tern/protocol/conversations";
import { updateMeetingSchema } from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import { useLocalSearchParams } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Banner } from "@/components/ui/banner";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getChatInviteesQuery } from "@/src/api/planning-queries";
import { MeetingForm } from "./meeting-form";

const parametersSchema = updateMeetingSchema
	.pick({ title: true, startAt: true })
	.extend({ durationMin: z.coerce.number().int().positive().optional() });

interface ChatMeetingScreenProps {
	conversation: Conversation;
}

/** The meeting form with a chat's members invited. The route's parameters can fill in the other fields. */
export function ChatMeetingScreen({ conversation }: ChatMeetingScreenProps): ReactNode {
	const { t } = useTranslation();
	const { plan } = useCurrentUser();
	const { data: fields } = parametersSchema.safeParse(useLocalSearchParams());
	const { data: members, error, refetch } = useQuery(getChatInviteesQuery(useClient(), conversation.id));

	if (!members) {
		return (
			<Screen>
				<ScreenHeader />
				<QueryPlaceholder error={error} onRetry={refetch} />
			</Screen>
		);
	}
	const invitees = members.slice(0, PLAN_RULES[plan].maxMeetingParticipants - 1);
	const omittedCount = members.length - invitees.length;
	return (
		<MeetingForm draft={{ title: conversation.title ?? "", ...fields, invitees, conversationId: conversation.id }}>
			{omittedCount > 0 && (
				<Banner variant="warning" icon={CircleAlert}>
					{t("planning.chatMeeting.tooManyMembers", { count: omittedCount })}
				</Banner>
			)}
		</MeetingForm>
	);
}
