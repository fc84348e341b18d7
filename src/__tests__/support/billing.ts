import { createFakeBillingService } from "@/dev/services/fake-billing";
import { createFakeStorage } from "@/dev/services/fake-storage";

/** Gives `device` a fake store that keeps its settings in `entries`, under `FAKE_BILLING_KEYS`. */
export function configureBilling({ services }, entries) {
	const device = { storage: createFakeStorage(entries), askUser: async () => true };
	services.billing = createFakeBillingService(services.apiUrl, device);
}
