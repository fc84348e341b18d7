import * as Linking from "expo-linking";
import { type Href, router } from "expo-router";
import { createContext, type ReactNode, use, useEffect, useRef, useState } from "react";
import { useSession } from "@/contexts/session-context";

/** Captures the route of a shareable link, after either a web origin or the app's scheme. */
const SHARED_LINK = /^(?:https?:\/\/[^/]+|tern:)\/+((?:invite|join|meet|meeting|chat|task)\/.+)/;

interface PendingLink {
	route?: string;
	setRoute(route: string | undefined): void;
}

const PendingLinkContext = createContext<PendingLink>({ setRoute() {} });

interface PendingLinkProviderProps {
	children: ReactNode;
}

/** Remembers the last link that was opened while signed out, which the router answers with the welcome screen. */
export function PendingLinkProvider({ children }: PendingLinkProviderProps): ReactNode {
	const { status, client } = useSession();
	const [route, setRoute] = useState<string>();
	const launchUrlRef = useRef(Linking.getLinkingURL());

	useEffect(() => {
		if (status === "loading") return;
		const launchUrl = launchUrlRef.current;
		launchUrlRef.current = null;
		if (client) return;

		function rememberLink(url: string | null): void {
			const path = url?.match(SHARED_LINK)?.[1];
			if (path) setRoute(`/${path}`);
		}

		rememberLink(launchUrl);
		const subscription = Linking.addEventListener("url", ({ url }) => rememberLink(url));
		return () => subscription.remove();
	}, [status, client]);

	return <PendingLinkContext value={{ route, setRoute }}>{children}</PendingLinkContext>;
}

/** Opens the remembered link once. Mount it beside the navigator that has the link's screen. */
export function PendingLinkRouter(): null {
	const { route, setRoute } = use(PendingLinkContext);
	useEffect(() => {
		if (!route) return;
		setRoute(undefined);
		router.navigate(route as Href);
	}, [route, setRoute]);
	return null;
}
