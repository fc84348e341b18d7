import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { CallFrame } from "@/components/call/call-frame";
import { MessageBanner } from "@/components/message-banner";
import { NotificationRouter } from "@/components/notification-router";
import { OnboardingGate } from "@/components/onboarding/onboarding-gate";
import { PendingLinkRouter } from "@/components/pending-link";
import { LockableStack } from "@/components/settings/lockable-stack";
import { useSession } from "@/contexts/session-context";

export const unstable_settings = { anchor: "(tabs)" };

export default function MainLayout(): ReactNode {
	const { client } = useSession();
	// The navigator keeps this layout mounted for a moment after sign-out.
	if (!client) return null;
	return (
		<QueryClientProvider client={client.queryClient}>
			<OnboardingGate>
				<CallFrame>
					<LockableStack />
				</CallFrame>
				<MessageBanner />
				<NotificationRouter />
				<PendingLinkRouter />
			</OnboardingGate>
		</QueryClientProvider>
	);
}
