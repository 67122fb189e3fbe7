import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { ExportsService } from './exports.service';
import { RecordsController } from './records.controller';

@Module({
  imports: [MediaModule],
  controllers: [RecordsController],
  providers: [ExportsService],
})
export class RecordsModule {}
