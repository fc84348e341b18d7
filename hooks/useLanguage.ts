import i18next from "i18next";
import { useSyncExternalStore } from "react";
import type { Unsubscribe } from "@/src/utils/subscriptions";

function subscribeToLanguage(listener: () => void): Unsubscribe {
	i18next.on("languageChanged", listener);
	return () => i18next.off("languageChanged", listener);
}

export function useLanguage(): string {
	return useSyncExternalStore(subscribeToLanguage, () => i18next.language);
}
