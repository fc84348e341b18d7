import { type Call, findParticipant } from "@tern/protocol/calls";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ControlBar, RoomControl } from "@/components/media-room/control-bar";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { answerCall, endCall } from "@/src/actions/calls";
import { findCallPeer, getCallTitle } from "@/src/utils/calls";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { CallAvatar } from "./call-avatar";
import { CALL_ICONS } from "./call-buttons";

interface IncomingCallScreenProps {
	call: Call;
}

export function IncomingCallScreen({ call }: IncomingCallScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const answer = useAction(() => answerCall(client, call.id));
	const decline = useAction(() => endCall(client, call.id));
	const inviter = findParticipant(call, findParticipant(call, client.userId)?.inviterId ?? null)?.user;
	const isOneToOne = findCallPeer(call, client.userId) !== undefined;

	return (
		<>
			<ScrollView contentContainerStyle={styles.content}>
				<CallAvatar call={call} size={128} />
				<Text role="heading" variant="title" isCentered numberOfLines={3} style={styles.title}>
					{getCallTitle(call, client.userId)}
				</Text>
				<Text color="textSecondary" isCentered>
					{inviter && !isOneToOne
						? t(`calls.incomingFrom.${call.kind}`, { name: getDisplayName(inviter) })
						: t(`calls.incoming.${call.kind}`)}
				</Text>
			</ScrollView>
			<ControlBar>
				<RoomControl icon={Phone} label={t("calls.decline")} variant="hangUp" onPress={decline.run} />
				<RoomControl
					icon={CALL_ICONS[call.kind]}
					label={t("calls.answer")}
					variant="answer"
					disabled={answer.isPending}
					onPress={answer.run}
				/>
			</ControlBar>
		</>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.xxxl },
	title: { marginTop: SPACING.xl },
});
