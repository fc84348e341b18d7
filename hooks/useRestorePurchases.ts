import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { restorePurchases } from "@/src/actions/billing";
import { showToast } from "@/src/utils/toast";
import { type Action, useAction } from "./useAction";

export function useRestorePurchases(): Action<[]> {
	const { t } = useTranslation();
	const client = useClient();
	return useAction(async () =>
		showToast(t((await restorePurchases(client)) ? "billing.restored" : "billing.nothingToRestore")),
	);
}
