import { listParticipantIds } from "@tern/protocol/calls";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ElapsedTime, RoomStatus } from "@/components/media-room/room-status";
import type { DisplayedCall } from "@/hooks/useCurrentCall";

interface CallStatusProps {
	call: DisplayedCall;
}

/** For use inside `Text`. */
export function CallStatus({ call }: CallStatusProps): ReactNode {
	const { t } = useTranslation();
	if (call.phase !== "joined") return t(`calls.incoming.${call.kind}`);
	const isRinging = listParticipantIds(call, "ringing").length > 0;
	const waitingText = t(isRinging ? "calls.participantStates.ringing" : "calls.waiting");
	return <RoomStatus>{call.answeredAt ? <ElapsedTime startedAt={call.answeredAt} /> : waitingText}</RoomStatus>;
}
