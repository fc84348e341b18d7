import type { ReactNode } from "react";
import { SessionContext } from "@/contexts/session-context";
import { useStoredSession } from "@/hooks/useStoredSession";
import { PendingLinkProvider } from "./pending-link";

interface SessionProviderProps {
	children: ReactNode;
}

/** Sits above the router and its error boundary, so a render error never starts a second client. */
export function SessionProvider({ children }: SessionProviderProps): ReactNode {
	return (
		<SessionContext value={useStoredSession()}>
			<PendingLinkProvider>{children}</PendingLinkProvider>
		</SessionContext>
	);
}
