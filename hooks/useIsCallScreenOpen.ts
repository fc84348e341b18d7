import { usePathname } from "expo-router";

const CALL_PATHS = ["/call", "/call/add"];

export function useIsCallScreenOpen(): boolean {
	return CALL_PATHS.includes(usePathname());
}
