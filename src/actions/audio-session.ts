import { t } from "i18next";
import type { AppClient } from "@/src/client";
import { showToast } from "@/src/utils/toast";

/** Call before playing or recording, which would take the audio session from a call. A refusal shows a toast. */
export function checkAudioAvailable({ stores }: AppClient): boolean {
	const isReserved = stores.mediaRoom.isAudioReserved.get();
	if (isReserved) showToast(t("media.duringCall"));
	return !isReserved;
}
