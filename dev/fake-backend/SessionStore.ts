import {
  createApiError,
  createInvalidCredentialsError,
  createWrongCurrentPasswordError,
  credentialsSchema,
  parseInput,
  passwordChangeSchema,
  TOKEN_LIFETIME_SECONDS,
  type AuthResponse,
  type Credentials,
  type PasswordChange,
  type RuleContext,
  type TokenType,
  type User,
} from '@toeboard/shared';
import { getTimestamp, type FakeEnvironment } from './environment';
import type { Account, TenantStore } from './TenantStore';
import { decodeToken, encodeToken, type TokenClaims } from './tokens';

function assertActive(user: User): void {
  if (!user.active) throw createApiError('account_disabled', `user ${user.id} is disabled`);
}

/** A session is valid unless revoked, so a token stays valid when the browser preview reloads. */
export class SessionStore {
  private readonly userIdBySessionId = new Map<string, string>();
  private readonly revokedSessionIds = new Set<string>();

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly tenants: TenantStore,
  ) {}

  signIn(credentials: Credentials): AuthResponse {
    const { email, password } = parseInput(credentialsSchema, credentials);
    const account = this.tenants.findAccountByEmail(email);
    if (account?.password !== password) throw createInvalidCredentialsError();
    assertActive(account.user);
    return this.issueTokens(account.user, this.environment.generateId());
  }

  refreshSession(refreshToken: string): AuthResponse {
    const { account, sessionId } = this.loadSession(refreshToken, 'refresh');
    return this.issueTokens(account.user, sessionId);
  }

  revokeSession(refreshToken: string): void {
    this.revokedSessionIds.add(this.verifyToken(refreshToken, 'refresh').sid);
  }

  revokeUserSessions(userId: string, excludedSessionId?: string): void {
    for (const [sessionId, sessionUserId] of this.userIdBySessionId) {
      if (sessionUserId !== userId || sessionId === excludedSessionId) continue;
      this.revokedSessionIds.add(sessionId);
    }
  }

  changePassword(accessToken: string, change: PasswordChange): void {
    const { account, sessionId } = this.loadSession(accessToken, 'access');
    const { current_password, new_password } = parseInput(passwordChangeSchema, change);
    if (account.password !== current_password) throw createWrongCurrentPasswordError();
    account.password = new_password;
    this.revokeUserSessions(account.user.id, sessionId);
  }

  authenticateRequest(accessToken: string): RuleContext {
    const { account } = this.loadSession(accessToken, 'access');
    return {
      actor: account.user,
      config: this.tenants.getConfig(account.tenantSlug),
      now: getTimestamp(this.environment),
      generateId: this.environment.generateId,
    };
  }

  private verifyToken(token: string, type: TokenType): TokenClaims {
    const claims = decodeToken(token);
    if (claims?.token_type === type && claims.exp > this.getTimeSeconds()) return claims;
    throw createApiError('invalid_token', `${type} token is invalid or expired`);
  }

  private loadSession(token: string, type: TokenType): { account: Account; sessionId: string } {
    const claims = this.verifyToken(token, type);
    const account = this.tenants.findAccountById(claims.sub);
    if (!account) throw createApiError('invalid_token', `no user with id ${claims.sub}`);
    assertActive(account.user);
    if (this.revokedSessionIds.has(claims.sid)) {
      throw createApiError('invalid_token', `session ${claims.sid} is revoked`);
    }
    return { account, sessionId: claims.sid };
  }

  private issueTokens(user: User, sessionId: string): AuthResponse {
    this.userIdBySessionId.set(sessionId, user.id);
    const iat = this.getTimeSeconds();
    const issueToken = (type: TokenType): string => {
      const exp = iat + TOKEN_LIFETIME_SECONDS[type];
      return encodeToken({ sub: user.id, sid: sessionId, token_type: type, iat, exp });
    };
    return { access_token: issueToken('access'), refresh_token: issueToken('refresh'), user };
  }

  private getTimeSeconds(): number {
    return Math.floor(this.environment.getTimeMs() / 1000);
  }
}
