import "reflect-metadata";
import { X509Certificate } from "node:crypto";
import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { compactVerify, decodeProtectedHeader } from "jose";
import { z } from "zod";
import { FULL_TIER_PRODUCT } from "@/platform/billingProduct";
import { Refusal } from "@/server/core/refusal";
import {
  demand,
  OTHER_APP,
  OTHER_PRODUCT,
  type Proof,
  receiptRefusal,
} from "@/server/entitlements/proof";

// Apple's root also vouches for developers' certificates. These marks single out the App Store's.
const LEAF_MARK = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_MARK = "1.2.840.113635.100.6.2.1";
const NOT_SIGNED = "The receipt was not signed by the App Store.";

const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().nullish(),
});

/** Checks a StoreKit 2 signed transaction. */
export async function checkAppleReceipt(
  jws: string,
  root: X509Certificate,
  appId: string,
): Promise<Proof> {
  const transaction = await readSigned(jws, root).catch((error) => {
    throw error instanceof Refusal ? error : receiptRefusal(NOT_SIGNED);
  });
  const { bundleId, productId, environment, revocationDate } = transaction;
  demand(bundleId === appId, OTHER_APP);
  demand(productId === FULL_TIER_PRODUCT, OTHER_PRODUCT);
  demand(
    ["Production", "Sandbox"].includes(environment),
    "The receipt is from a test environment.",
  );
  demand(revocationDate == null, "The purchase was refunded or revoked.");
  return {
    purchaseId: `${environment}:${transaction.originalTransactionId}`,
    sandbox: environment === "Sandbox",
  };
}

async function readSigned(jws: string, root: X509Certificate) {
  const { x5c } = decodeProtectedHeader(jws);
  demand(x5c?.length === 3, NOT_SIGNED);
  // The receipt's own copy of the root proves nothing, so it is not read.
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map((text) => new X509Certificate(Buffer.from(text, "base64")));
  demand(leaf && intermediate, NOT_SIGNED);
  demand(isIssuer(root, intermediate) && isIssuer(intermediate, leaf), NOT_SIGNED);
  demand(hasMark(leaf, LEAF_MARK) && hasMark(intermediate, INTERMEDIATE_MARK), NOT_SIGNED);

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
  const transaction = transactionSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  demand(
    [leaf, intermediate, root].every((each) => isValidAt(each, transaction.signedDate)),
    "The receipt's certificate was not valid when it was signed.",
  );
  return transaction;
}

const isIssuer = (issuer: X509Certificate, subject: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const hasMark = ({ raw }: X509Certificate, oid: string) =>
  !!new ParsedCertificate(new Uint8Array(raw)).getExtension(oid);

const isValidAt = ({ validFrom, validTo }: X509Certificate, time: number) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);
