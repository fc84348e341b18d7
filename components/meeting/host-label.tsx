import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { useShortName } from "@/hooks/useProfile";

interface HostLabelProps {
	hostId: string;
}

/** For use inside `Text`. */
export function HostLabel({ hostId }: HostLabelProps): ReactNode {
	const { t } = useTranslation();
	const name = useShortName(hostId);
	return hostId === useClient().userId ? t("meetings.hostedByYou") : t("meetings.hostedBy", { name });
}
