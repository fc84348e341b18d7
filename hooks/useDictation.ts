import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { getDictationLanguageTag, stopReadingAloud } from "@/src/actions/assistant-speech";
import { checkAudioAvailable } from "@/src/actions/audio-session";
import { playHaptic } from "@/src/utils/haptics";

interface Dictation {
	status: "idle" | "listening" | "denied" | "failed";
	/** Resolves to the transcript when the user pauses, and to "" when dictation is stopped, denied or fails. */
	startDictation(): Promise<string>;
	stopDictation(): void;
}

/** Speech to text. The microphone closes when the screen loses focus or a call rings. */
export function useDictation(onTranscript: (transcript: string) => void): Dictation {
	const client = useClient();
	const { speechRecognition } = client.services;
	const [status, setStatus] = useState<Dictation["status"]>("idle");
	const controllerRef = useRef<AbortController>(undefined);

	useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));
	useEffect(() => client.stores.mediaRoom.isAudioReserved.subscribe(() => controllerRef.current?.abort()), [client]);

	async function recognizeQuestion(signal: AbortSignal): Promise<string> {
		if ((await speechRecognition.requestPermission()) !== "granted") {
			setStatus("denied");
			return "";
		}
		stopReadingAloud(client);
		playHaptic("medium");
		let latestTranscript = "";
		function handleTranscript(transcript: string): void {
			latestTranscript = transcript;
			if (!signal.aborted) onTranscript(transcript);
		}
		await speechRecognition.recognizeSpeech(getDictationLanguageTag(client), handleTranscript, signal);
		setStatus("idle");
		return signal.aborted ? "" : latestTranscript;
	}

	async function startDictation(): Promise<string> {
		if (!checkAudioAvailable(client)) return "";
		controllerRef.current = new AbortController();
		setStatus("listening");
		return recognizeQuestion(controllerRef.current.signal).catch(() => {
			setStatus("failed");
			return "";
		});
	}

	return { status, startDictation, stopDictation: () => controllerRef.current?.abort() };
}
