import { createHmac } from 'node:crypto';

export function decodeClaims(token: string) {
  return JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());
}

/** Signs a copy of `token` that expires `lifetimeSeconds` from now. */
export function reissueToken(token: string, secret: string, lifetimeSeconds: number) {
  const claims = { ...decodeClaims(token), exp: Math.floor(Date.now() / 1000) + lifetimeSeconds };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  const content = `${token.split('.')[0]}.${payload}`;
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}
