import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DEFAULT_CROP, type Photo } from '@/domain/photo';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { HOST, type TestServer } from './createTestServer';

export const PHOTO_DESIGN_ID = 'say-cheese';

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { key: randomUUID(), width: 400, height: 100, crop: DEFAULT_CROP, ...overrides };
}

/** Returns an image whose left half is red and whose right half is blue. */
export function createTwoColorImage(width = 400, height = 100) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="blue"/><rect width="50%" height="100%" fill="red"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Names the colour at a point that is given as fractions of the image's size. */
export async function readColor(bytes: Buffer, x: number, y: number) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const index = Math.round(y * info.height) * info.width + Math.round(x * info.width);
  const [red, green, blue] = data.subarray(index * info.channels);
  if (red > 220 && green + blue < 60) return 'red';
  return blue > 220 && red + green < 60 ? 'blue' : 'other';
}

/** Under the Auth emulator, the Admin SDK accepts an unsigned token of an existing account. */
async function createIdToken({ dependencies: { auth } }: TestServer, { id, email }: SignedInUser) {
  const { projectId } = auth.app.options;
  await auth.importUsers([{ uid: id, email, emailVerified: true }]);
  const issuedAt = Math.ceil(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: id,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
    email,
    email_verified: true,
  };
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

interface PhotoRequest {
  /** Null is signed out. */
  user?: SignedInUser | null;
  bytes?: Buffer;
}

async function requestPhoto(server: TestServer, key: string, { user = HOST, bytes }: PhotoRequest) {
  return fetch(server.dependencies.mediaStore.getUrl(key), {
    method: bytes ? 'PUT' : 'GET',
    headers: user ? { Authorization: `Bearer ${await createIdToken(server, user)}` } : {},
    body: bytes,
  });
}

export function getPhoto(server: TestServer, key: string, user?: SignedInUser | null) {
  return requestPhoto(server, key, { user });
}

export async function putPhoto(
  server: TestServer,
  key: string,
  { user, bytes }: PhotoRequest = {},
) {
  return requestPhoto(server, key, {
    user,
    bytes: bytes ?? (await createTwoColorImage().jpeg().toBuffer()),
  });
}

/** Uploads the two-colour image as `HOST`, who must be subscribed. */
export async function createPhoto(server: TestServer, overrides?: Partial<Photo>) {
  const photo = buildPhoto(overrides);
  const response = await putPhoto(server, photo.key);
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return photo;
}

export async function readBytes(response: Promise<Response>) {
  return Buffer.from(await (await response).arrayBuffer());
}
