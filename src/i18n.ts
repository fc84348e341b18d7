import "dayjs/locale/es";
import { LANGUAGES, type Language, type LanguagePreference, resolveLanguage } from "@tern/protocol/languages";
import dayjs from "dayjs";
import localizedFormat from "dayjs/plugin/localizedFormat";
import * as Localization from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "@/locales/en";
import { es } from "@/locales/es";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

const DEFAULT_LANGUAGE = "en";

/** The first of the phone's preferred languages that the app has. */
export function getSystemLanguage(): Language {
	const languages = Localization.getLocales().flatMap(({ languageCode }) =>
		LANGUAGES.filter((language) => language === languageCode),
	);
	return languages[0] ?? DEFAULT_LANGUAGE;
}

export function applyLanguage(preference: LanguagePreference): void {
	const language = resolveLanguage(preference, getSystemLanguage());
	if (language === i18next.language) return;
	dayjs.locale(language);
	void i18next.changeLanguage(language);
}

dayjs.extend(localizedFormat);

void i18next.use(initReactI18next).init({
	lng: DEFAULT_LANGUAGE,
	fallbackLng: DEFAULT_LANGUAGE,
	resources: { en: { translation: en }, es: { translation: es } } satisfies Record<Language, object>,
	initAsync: false,
	// React Native renders strings as text, so there is no markup to escape.
	interpolation: { escapeValue: false },
});
applyLanguage("system");
