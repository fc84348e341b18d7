import { createContext, use } from "react";
import type { AppClient } from "@/src/client";

export interface Session {
	status: "loading" | "loaded" | "unreadable";
	/** Undefined while signed out. */
	client?: AppClient;
	setClient(client: AppClient): void;
	loadSession(): Promise<void>;
	/** Erases stored data that cannot be read. */
	discardSession(): Promise<void>;
}

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
	const session = use(SessionContext);
	if (!session) throw new Error("useSession requires a SessionContext ancestor");
	return session;
}

/** For screens under `app/(main)`, which mount only while a user is signed in. */
export function useClient(): AppClient {
	const { client } = useSession();
	if (!client) throw new Error("useClient requires a signed-in user");
	return client;
}
