import type { ReactNode } from "react";
import { IdentifierForm } from "@/components/account/identifier-form";

export default function PhoneRoute(): ReactNode {
	return <IdentifierForm kind="phone" />;
}
