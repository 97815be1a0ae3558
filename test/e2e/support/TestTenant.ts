import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type {
  CorrectiveAction,
  Inspection,
  InspectionAnswer,
  Media,
  Report,
  Role,
} from '@toeboard/shared';
import type { UserInput } from '../../../dev/demo';
import { buildTenantFile, buildUserInput } from '../../support/builders';
import type { TestServer } from '../../support/server';

type ReportRow = Pick<Report, 'id' | 'type' | 'title' | 'status' | 'approval_step' | 'risk_score'>;
type ActionRow = Pick<CorrectiveAction, 'title' | 'status' | 'source_id' | 'completion_note'>;
type MediaRow = Pick<Media, 'parent_id' | 'kind' | 'remote_key' | 'upload_state'>;

/** One test's tenant. It reads PostgreSQL and the media directory directly, not through the API. */
export class TestTenant {
  private constructor(
    private readonly server: TestServer,
    private readonly id: string,
    private readonly slug: string,
  ) {}

  static async create(server: TestServer): Promise<TestTenant> {
    const file = buildTenantFile();
    await server.applyTenant(file);
    const rows = await server.query<{ id: string }>('select id from tenants where slug = $1', [
      file.slug,
    ]);
    return new TestTenant(server, rows[0]!.id, file.slug);
  }

  async createUser(role: Role): Promise<UserInput> {
    const user = buildUserInput(this.slug, role);
    await this.server.createUser(user);
    return user;
  }

  listReports(): Promise<ReportRow[]> {
    return this.server.query(
      `select id, type, title, status, approval_step, risk_score
       from reports where tenant_id = $1 order by received_at`,
      [this.id],
    );
  }

  listActions(): Promise<ActionRow[]> {
    return this.server.query(
      `select title, status, source_id, completion_note
       from corrective_actions where tenant_id = $1 order by received_at`,
      [this.id],
    );
  }

  listInspections(): Promise<Pick<Inspection, 'id' | 'kind' | 'status'>[]> {
    return this.server.query(
      'select id, kind, status from inspections where tenant_id = $1 order by received_at',
      [this.id],
    );
  }

  listFailedAnswers(): Promise<Pick<InspectionAnswer, 'id' | 'inspection_id' | 'note'>[]> {
    return this.server.query(
      `select id, inspection_id, note
       from inspection_answers where tenant_id = $1 and result = 'fail'`,
      [this.id],
    );
  }

  /** In the order of attachment. */
  listMedia(): Promise<MediaRow[]> {
    return this.server.query(
      `select parent_id, kind, remote_key, upload_state
       from media where tenant_id = $1 order by sequence_number`,
      [this.id],
    );
  }

  /** The file of each row of `listMedia`. */
  async readMediaFiles(): Promise<Buffer[]> {
    const media = await this.listMedia();
    return Promise.all(media.map((item) => readFile(this.getStoragePath(item.remote_key!))));
  }

  /** Includes any file that no row references. */
  async countStoredFiles(): Promise<number> {
    return (await readdir(this.getStoragePath(this.id))).length;
  }

  private getStoragePath(key: string): string {
    return path.join(this.server.mediaDirectory, 'files', key);
  }
}
