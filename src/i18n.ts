import dayjs from "dayjs";
import localizedFormat from "dayjs/plugin/localizedFormat";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "@/locales/en";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

dayjs.extend(localizedFormat);

void i18next.use(initReactI18next).init({
	lng: "en",
	fallbackLng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	// React Native renders strings as text, so there is no markup to escape.
	interpolation: { escapeValue: false },
});
