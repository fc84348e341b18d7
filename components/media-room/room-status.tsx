import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Span } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { formatMediaDuration } from "@/src/utils/media-text";

interface ElapsedTimeProps {
	startedAt: string;
}

/** A running timer, for use inside `Text`. */
export function ElapsedTime({ startedAt }: ElapsedTimeProps): ReactNode {
	const clockOffsetMs = useStoreValue(useClient().stores.clockOffsetMs);
	const [nowMs, setNowMs] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNowMs(Date.now()), 1000);
		return () => clearInterval(timer);
	}, []);
	return (
		<Span style={styles.timer}>{formatMediaDuration(Math.max(0, nowMs + clockOffsetMs - Date.parse(startedAt)))}</Span>
	);
}

interface RoomStatusProps {
	children: ReactNode;
}

/** For use inside `Text`. Shows `children` while the device is connected, and otherwise says that it is not. */
export function RoomStatus({ children }: RoomStatusProps): ReactNode {
	const { t } = useTranslation();
	const status = useStoreValue(useClient().stores.mediaRoom.status);
	return status === "connected" ? children : t(`mediaRoom.${status}`);
}

const styles = StyleSheet.create({
	timer: { fontVariant: ["tabular-nums"] },
});
