import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { MediaFiles } from './media-files';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { formOptions } from './upload-form';

@Module({
  controllers: [MediaController],
  providers: [MediaFiles, MediaService],
  exports: [MediaFiles],
})
export class MediaModule implements OnModuleInit {
  constructor(private readonly host: HttpAdapterHost<FastifyAdapter>) {}

  async onModuleInit() {
    await this.host.httpAdapter.getInstance().register(multipart, formOptions);
  }
}
