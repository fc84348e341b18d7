import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ThreadScreen } from "@/components/assistant/thread-screen";

export default function JunoThreadRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <ThreadScreen key={id} threadId={id} />;
}
