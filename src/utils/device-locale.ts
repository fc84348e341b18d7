import * as Localization from "expo-localization";

/** Undefined for a region that is not a country, such as "419" for Latin America. */
export function getDeviceRegionCode(): string | undefined {
	return Localization.getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
}

export function getDeviceLanguageTag(): string {
	return Localization.getLocales()[0].languageTag;
}

export function getDeviceTimeZone(): string | undefined {
	return Localization.getCalendars()[0].timeZone ?? undefined;
}
