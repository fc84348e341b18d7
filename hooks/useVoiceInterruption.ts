import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useClient } from "@/contexts/session-context";
import { interruptVoice } from "@/src/actions/voice-recording";

/** When the screen loses focus, playback stops and a recording becomes a draft. */
export function useVoiceInterruption(): void {
	const client = useClient();
	useFocusEffect(useCallback(() => () => interruptVoice(client), [client]));
}
