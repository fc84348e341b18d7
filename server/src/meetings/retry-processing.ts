import type { Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../context";
import { changeMeeting } from "./change-meeting";
import { broadcastAfterCommit } from "./notifications";
import { COMPOSITION_QUEUE, enqueueProcessing } from "./processing-queues";
import { resetFailedStates } from "./recording/queries";

/** Does nothing unless the user's view of the meeting has a failure, which a guest's never has. */
export function retryProcessing(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async (transaction, { recordingState, summaryState }) => {
		if (recordingState !== "failed" && summaryState !== "failed") return;
		await resetFailedStates(transaction.database, meetingId);
		transaction.runAfterCommit(() => enqueueProcessing(context, COMPOSITION_QUEUE, { meetingId }));
		broadcastAfterCommit(transaction, meetingId);
	});
}
