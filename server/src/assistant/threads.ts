import type { CreateThreadInput } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { runTransaction } from "../core/database";
import {
	deleteKeyFingerprint,
	insertThread,
	registerKeyFingerprint,
	requireOwnThread,
	upsertThreadMessage,
} from "./thread-queries";

/** Refuses a thread under any key but the account's, which the user's other devices could not decrypt. */
export function createThread(
	{ database, clock }: ServerContext,
	userId: string,
	input: CreateThreadInput,
): Promise<void> {
	return runTransaction(database, async (transaction) => {
		if ((await registerKeyFingerprint(transaction, userId, input.keyFingerprint)) !== input.keyFingerprint) {
			throw new ApiError("assistant_key_mismatch", "keyFingerprint differs from the account's fingerprint");
		}
		await insertThread(transaction, userId, input, clock.now());
		await requireOwnThread(transaction, userId, input.id);
		await upsertThreadMessage(transaction, input.id, input.firstMessage, clock.now());
	});
}

/** Erases every thread of the old key. */
export function replaceKey({ database }: ServerContext, userId: string, fingerprint: string): Promise<void> {
	return runTransaction(database, async (transaction) => {
		await deleteKeyFingerprint(transaction, userId);
		await registerKeyFingerprint(transaction, userId, fingerprint);
	});
}
