import type { UseQueryOptions } from "@tanstack/react-query";
import type { InviteLink, InvitePreview, Member } from "@tern/protocol/members";
import type { AppClient } from "@/src/client";

export function getMembersQuery({ api }: AppClient, conversationId: string, query = ""): UseQueryOptions<Member[]> {
	return {
		queryKey: ["conversations", conversationId, "members", query],
		async queryFn() {
			const response = await api.get<{ members: Member[] }>(`/conversations/${conversationId}/members`, {
				params: { query },
			});
			return response.data.members;
		},
	};
}

export function getInviteLinkQuery({ api }: AppClient, conversationId: string): UseQueryOptions<InviteLink> {
	return {
		queryKey: ["conversations", conversationId, "invite-link"],
		queryFn: async () => (await api.get<InviteLink>(`/conversations/${conversationId}/invite-link`)).data,
	};
}

export function getInvitePreviewQuery({ api }: AppClient, code: string): UseQueryOptions<InvitePreview> {
	return {
		queryKey: ["invite-links", code],
		queryFn: async () => (await api.get<InvitePreview>(`/invite-links/${encodeURIComponent(code)}`)).data,
	};
}
