import { createAppleSigner, type AppleSigner } from '../test/apple-signer';
import { startLoopbackServer } from '../test/loopback-server';
import { createAppleVerifier } from './apple-verifier';
import { UpstreamError } from './upstream';

let signer: AppleSigner;

beforeAll(async () => {
  signer = await createAppleSigner();
});

function verifyToken(token: string, { verifierOptions } = signer) {
  return createAppleVerifier(verifierOptions).verifyOwnership({ productId: 'full_unlock', token });
}

test.each(['Production', 'Sandbox'])('a signed %s transaction is owned', async (environment) => {
  expect(await verifyToken(await signer.signTransaction({ environment }))).toBe(true);
});

test.each([
  ['that was revoked', { revocationDate: 1_800_000_000_000 }],
  ['of another app', { bundleId: 'com.example.other' }],
  ['of another product', { productId: 'other_product' }],
  ['from Xcode', { environment: 'Xcode' }],
  ['from local testing', { environment: 'LocalTesting' }],
  ['signed before its certificate was valid', { signedDate: 0 }],
])('a transaction %s is not owned', async (_description, overrides) => {
  expect(await verifyToken(await signer.signTransaction(overrides))).toBe(false);
});

test('a transaction with a tampered payload is not owned', async () => {
  const [header, , signature] = (await signer.signTransaction({ productId: 'other' })).split('.');
  const [, payload] = (await signer.signTransaction()).split('.');
  expect(await verifyToken(`${header}.${payload}.${signature}`)).toBe(false);
});

test('a transaction signed under an untrusted root is not owned', async () => {
  const untrustedSigner = await createAppleSigner();
  expect(await verifyToken(await untrustedSigner.signTransaction())).toBe(false);
});

test('a token that is not a JWS is not owned', async () => {
  expect(await verifyToken('not-a-jws')).toBe(false);
});

test.each([
  ['HTTP 500', 500, ''],
  ['tryLater', 200, '30030a0103'],
])('ownership is unknown when OCSP answers %s', async (_description, status, bodyHex) => {
  const responder = await startLoopbackServer((_request, response) => {
    response.writeHead(status).end(Buffer.from(bodyHex, 'hex'));
  });
  const onlineSigner = await createAppleSigner(responder.url);
  const verification = verifyToken(await onlineSigner.signTransaction(), onlineSigner);
  await expect(verification.finally(responder.close)).rejects.toThrow(UpstreamError);
});
