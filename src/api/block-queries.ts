import type { UseQueryOptions } from "@tanstack/react-query";
import type { UserProfile } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";

export function getBlockedUsersQuery({ api }: AppClient): UseQueryOptions<UserProfile[]> {
	return {
		queryKey: ["blocks"],
		queryFn: async () => (await api.get<{ users: UserProfile[] }>("/blocks")).data.users,
	};
}
