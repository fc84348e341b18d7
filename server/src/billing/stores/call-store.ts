import type { StoreName } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { requireAdapter, type ServerContext } from "../../context";
import type { ReceiptVerifier } from "./types";

export const VERIFIER_NAMES = { apple: "appStoreVerifier", google: "googlePlayVerifier" } as const;

/** Runs `sendRequest` with the verifier of `store`, and reports the store's own failures as `store_unavailable`. */
export async function callStore<Result>(
	context: ServerContext,
	store: StoreName,
	sendRequest: (verifier: ReceiptVerifier) => Promise<Result>,
): Promise<Result> {
	try {
		return await sendRequest(requireAdapter(context, VERIFIER_NAMES[store]));
	} catch (error) {
		if (error instanceof ApiError) throw error;
		context.logger.warn({ error, store }, "store request failed");
		throw new ApiError("store_unavailable", `request to store "${store}" failed`);
	}
}
