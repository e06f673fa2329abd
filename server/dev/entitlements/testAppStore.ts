import type {webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {SignJWT, type JWTPayload} from 'jose';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
// Apple's library requires these extensions in the chain.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: {certificate: X509Certificate; privateKey: webcrypto.CryptoKey},
) {
  const {publicKey, privateKey} = await crypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return {certificate, privateKey};
}

/** Signs payloads as the App Store does, under a root of its own. */
export async function createTestAppStoreSigner() {
  const isAuthority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [isAuthority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [isAuthority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: JWTPayload) =>
      new SignJWT({signedDate: Date.now(), ...payload})
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
