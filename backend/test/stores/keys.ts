import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { SignJWT } from "jose";
import jsrsasign from "jsrsasign";

export const BUNDLE_ID = "test.habitcoach";
export const APP_ID = 1234567;
export const GOOGLE_CLIENT_ID = "web.apps.test";
export const PUSH_ACCOUNT = "push@project.test";
export const PUSH_AUDIENCE = "https://coach.test/billing/notifications/google";

const ecKeys = () => generateKeyPairSync("ec", { namedCurve: "P-256" });
export const rsaKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });
const pem = (key: KeyObject) =>
  key.export({ type: key.type === "public" ? "spki" : "pkcs8", format: "pem" }).toString();

/** A root, an intermediate and a leaf, with the extensions that Apple's library looks for. */
export function createCertificateChain() {
  const [root, intermediate, leaf] = ["Root", "Intermediate", "Leaf"].map((name) => ({
    name: { str: `/CN=Test ${name}` },
    ...ecKeys(),
  }));
  const authority = { extname: "basicConstraints", cA: true };
  const marker = (oid: string) => ({ extname: oid, extn: "0500" });
  const certify = (subject: typeof root, issuer: typeof root, ext: object[]) => {
    const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
      version: 3,
      serial: { int: 1 },
      sigalg: "SHA256withECDSA",
      issuer: issuer!.name,
      subject: subject!.name,
      notbefore: "200101000000Z",
      notafter: "20990101000000Z",
      sbjpubkey: pem(subject!.publicKey),
      cakey: pem(issuer!.privateKey),
      ext,
    } as never);
    return Buffer.from(certificate.getEncodedHex(), "hex");
  };
  const chain = [
    certify(leaf, intermediate, [marker("1.2.840.113635.100.6.11.1")]),
    certify(intermediate, root, [authority, marker("1.2.840.113635.100.6.2.1")]),
    certify(root, root, [authority]),
  ];
  const x5c = chain.map((certificate) => certificate.toString("base64"));
  return {
    root: chain[2]!,
    sign: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf!.privateKey),
  };
}

/** Fresh keys on disk, and the complete settings of `serve` that name them. */
export async function createStoreKeys() {
  const folder = mkdtempSync(join(tmpdir(), "store-keys-"));
  const save = (name: string, content: string | Buffer) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const chain = createCertificateChain();
  const [appleSignIn, applePurchase, play] = [ecKeys(), ecKeys(), rsaKeys()];
  const account = { client_email: "play@project.test", private_key: pem(play.privateKey) };
  return {
    chain,
    publicKeys: {
      appleSignIn: appleSignIn.publicKey,
      applePurchase: applePurchase.publicKey,
      play: play.publicKey,
    },
    env: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_APP_ID: String(APP_ID),
      APPLE_TEAM_ID: "TEAM",
      APPLE_SIGN_IN_KEY_ID: "SIGNIN",
      APPLE_SIGN_IN_KEY_FILE: save("sign-in.p8", pem(appleSignIn.privateKey)),
      APPLE_PURCHASE_ISSUER_ID: "ISSUER",
      APPLE_PURCHASE_KEY_ID: "PURCHASE",
      APPLE_PURCHASE_KEY_FILE: save("purchase.p8", pem(applePurchase.privateKey)),
      APPLE_ROOT_CERTIFICATE_FILE: save("root.cer", chain.root),
      GOOGLE_CLIENT_IDS: `ios.apps.test, ${GOOGLE_CLIENT_ID}`,
      PLAY_PACKAGE_NAME: BUNDLE_ID,
      PLAY_KEY_FILE: save("play.json", JSON.stringify(account)),
      PLAY_PUSH_ACCOUNT: PUSH_ACCOUNT,
      PLAY_PUSH_AUDIENCE: PUSH_AUDIENCE,
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}

export type StoreKeys = Awaited<ReturnType<typeof createStoreKeys>>;
