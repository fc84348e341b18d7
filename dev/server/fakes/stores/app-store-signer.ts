import { BasicConstraintsExtension, Extension, type X509Certificate, X509CertificateGenerator } from "@peculiar/x509";
import { type JWTPayload, SignJWT } from "jose";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const ASN1_NULL = new Uint8Array([5, 0]);
/** Apple's library requires these extensions on the intermediate and leaf certificates. */
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const LEAF_OID = "1.2.840.113635.100.6.11.1";

interface CertifiedKey {
	certificate: X509Certificate;
	privateKey: CryptoKey;
}

interface AppStoreSigner {
	rootCertificatePem: string;
	signPayload(payload: JWTPayload): Promise<string>;
}

async function createCertifiedKey(name: string, extensions: Extension[], issuer?: CertifiedKey): Promise<CertifiedKey> {
	const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
	const certificate = await X509CertificateGenerator.create({
		subject: `CN=${name}`,
		issuer: issuer?.certificate.subject ?? `CN=${name}`,
		publicKey,
		signingKey: issuer?.privateKey ?? privateKey,
		signingAlgorithm: ALGORITHM,
		extensions,
	});
	return { certificate, privateKey };
}

/** Signs like the App Store, under a new root certificate that no other server trusts. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
	const authorityExtension = new BasicConstraintsExtension(true);
	const root = await createCertifiedKey("Fake Root", [authorityExtension]);
	const intermediateExtensions = [authorityExtension, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)];
	const intermediate = await createCertifiedKey("Fake Intermediate", intermediateExtensions, root);
	const leaf = await createCertifiedKey("Fake Leaf", [new Extension(LEAF_OID, false, ASN1_NULL)], intermediate);
	const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
	return {
		rootCertificatePem: root.certificate.toString("pem"),
		signPayload: (payload) =>
			new SignJWT({ ...payload, signedDate: Date.now() })
				.setProtectedHeader({ alg: "ES256", x5c })
				.sign(leaf.privateKey),
	};
}
