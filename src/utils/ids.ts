import * as Crypto from "expo-crypto";
import { v4 } from "uuid";

export function createId(): string {
	// uuid looks for a global `crypto`, which React Native lacks.
	return v4({ random: Crypto.getRandomValues(new Uint8Array(16)) });
}
