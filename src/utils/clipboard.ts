import * as Clipboard from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
	await Clipboard.setStringAsync(text);
	showToast(t("common.copied"));
}
