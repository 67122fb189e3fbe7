import { Controller, Req, Res } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor, OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { sendDownload } from './download';
import { MediaService } from './media.service';
import { readUploadForm } from './upload-form';

@Controller()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Serve(routes.uploadMedia)
  async uploadMedia(@Caller() actor: OrgActor, @Req() request: FastifyRequest) {
    try {
      return await this.media.upload(actor, await readUploadForm(request));
    } finally {
      // Many clients read no reply until they have sent the whole body.
      request.raw.unpipe().resume();
    }
  }

  @Serve(routes.getMedia)
  async getMedia(
    @Caller() actor: Actor,
    @Input() { params }: InputOf<Routes['getMedia']>,
    @Res() reply: FastifyReply,
  ) {
    await sendDownload(reply, await this.media.download(actor, params.id));
  }

  @Serve(routes.getThumbnail)
  async getThumbnail(
    @Caller() actor: Actor,
    @Input() { params }: InputOf<Routes['getThumbnail']>,
    @Res() reply: FastifyReply,
  ) {
    await sendDownload(
      reply,
      await this.media.downloadThumbnail(actor, params.id),
    );
  }

  @Serve(routes.getStorage)
  getStorage(@Caller() actor: OrgActor) {
    return this.media.readUsage(actor.orgId);
  }
}
