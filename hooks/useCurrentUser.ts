import type { User } from "@tern/protocol/users";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "./useStore";

export function useCurrentUser(): User {
	return useStoreValue(useClient().stores.currentUser);
}
