import "reflect-metadata";
import { generateKeyPairSync, sign, webcrypto } from "node:crypto";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const APP = "org.fairlead.app";
const PRODUCT = "org.fairlead.app.full";
const base64url = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

async function certify(name, issuer, { ca, mark, until = "2040-01-01" }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date("2020-01-01"),
      notAfter: new Date(until),
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(ca),
        ...(mark ? [new Extension(mark, false, Uint8Array.of(5, 0))] : []),
      ],
    },
    webcrypto,
  );
  return { keys, certificate };
}

/** A root of our own, and receipts under it in the App Store's form. The leaf has since expired. */
export async function testAppStore() {
  const root = await certify("Test root", undefined, { ca: true });
  async function receipt(fields = {}, changes = {}) {
    const intermediate = await certify("Test intermediate", root, {
      ca: true,
      mark: "1.2.840.113635.100.6.2.1",
      ...changes.intermediate,
    });
    const leaf = await certify("Test leaf", intermediate, {
      ca: false,
      mark: "1.2.840.113635.100.6.11.1",
      until: "2024-01-01",
      ...changes.leaf,
    });
    const own = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
    const x5c = changes.chain?.(own) ?? own;
    const signed = `${base64url({ alg: "ES256", x5c, ...changes.header })}.${base64url({
      originalTransactionId: webcrypto.randomUUID(),
      bundleId: APP,
      productId: PRODUCT,
      environment: "Production",
      signedDate: Date.parse("2023-06-01"),
      ...fields,
    })}`;
    const signature = await webcrypto.subtle.sign(
      ALGORITHM,
      leaf.keys.privateKey,
      Buffer.from(signed),
    );
    return { store: "apple", jws: `${signed}.${Buffer.from(signature).toString("base64url")}` };
  }
  return { root: root.certificate.toString("base64"), receipt };
}

/** A licence key of our own, and receipts under it in Google Play's form. */
export function testPlayStore() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  function receipt(fields = {}) {
    const data = JSON.stringify({
      packageName: APP,
      productId: PRODUCT,
      purchaseState: 0,
      purchaseToken: webcrypto.randomUUID(),
      ...fields,
    });
    const signature = sign("sha1", Buffer.from(data), privateKey).toString("base64");
    return { store: "play", data, signature };
  }
  return { key: publicKey.export({ type: "spki", format: "der" }).toString("base64"), receipt };
}
