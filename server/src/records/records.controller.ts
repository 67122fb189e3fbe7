import { Controller, Res } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { FastifyReply } from 'fastify';
import type { OrgActor } from '../access/actor';
import { Database } from '../database/database';
import { Caller, Input, Serve } from '../http/serve';
import { sendDownload } from '../media/download';
import { ExportsService } from './exports.service';
import { readTrail } from './trail';

@Controller()
export class RecordsController {
  constructor(
    private readonly db: Database,
    private readonly exports: ExportsService,
  ) {}

  @Serve(routes.listAudit)
  async listAudit(
    @Caller() actor: OrgActor,
    @Input() { query }: InputOf<Routes['listAudit']>,
  ) {
    const { before, limit } = query;
    const entries = await readTrail(this.db, actor.orgId, query, {
      order: 'newest_first',
      afterId: before,
      limit: limit + 1,
    });
    return {
      entries: entries.slice(0, limit),
      hasMore: entries.length > limit,
    };
  }

  @Serve(routes.exportAudit)
  async exportAudit(
    @Caller() actor: OrgActor,
    @Input() { query }: InputOf<Routes['exportAudit']>,
    @Res() reply: FastifyReply,
  ) {
    await sendDownload(reply, await this.exports.exportTrail(actor, query));
  }

  @Serve(routes.exportRoster)
  async exportRoster(
    @Caller() actor: OrgActor,
    @Input() { params }: InputOf<Routes['exportRoster']>,
    @Res() reply: FastifyReply,
  ) {
    await sendDownload(
      reply,
      await this.exports.exportRoster(actor, params.id),
    );
  }

  @Serve(routes.exportConversation)
  async exportConversation(
    @Caller() actor: OrgActor,
    @Input() { params, query }: InputOf<Routes['exportConversation']>,
    @Res() reply: FastifyReply,
  ) {
    const file = await this.exports.exportConversation(actor, params.id, query);
    await sendDownload(reply, file);
  }
}
