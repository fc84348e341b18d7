import { t } from "i18next";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/contexts/services-context";
import type { Session } from "@/contexts/session-context";
import { discardStoredSession, restoreSession, sendPendingRevocations } from "@/src/actions/session";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { showToast } from "@/src/utils/toast";

const logger = getModuleLogger("session");

/** Restores the signed-in client at launch and drops it when its session ends. */
export function useStoredSession(): Session {
	const services = useServices();
	const [status, setStatus] = useState<Session["status"]>("loading");
	const [client, setClient] = useState<AppClient>();

	const loadSession = useCallback(async () => {
		try {
			setClient(await restoreSession(services));
			setStatus("loaded");
		} catch (error) {
			logger.error("stored session is unreadable", { error });
			setStatus("unreadable");
		}
	}, [services]);

	useEffect(() => {
		if (status === "loading") void loadSession();
		// A push can launch the app after a reboot, before the first unlock makes the keychain readable.
		if (status === "unreadable") return services.appState.onChange(loadSession);
	}, [services, status, loadSession]);

	useEffect(() => services.network.onChange(() => sendPendingRevocations(services)), [services]);

	useEffect(() => {
		const endReason = client?.stores.sessionEndReason;
		return endReason?.subscribe(() => {
			setClient(undefined);
			if (endReason.get() === "revoked") showToast(t("errors.session_revoked"));
			if (endReason.get() === "deleted") showToast(t("errors.account_deleted"));
		});
	}, [client]);

	async function discardSession(): Promise<void> {
		await discardStoredSession(services);
		setStatus("loaded");
	}

	return { status, client, setClient, loadSession, discardSession };
}
