import { Module } from '@nestjs/common';
import { PositionPublisher } from './position-publisher';
import { PositionsController } from './positions.controller';
import { PositionsService } from './positions.service';

@Module({
  controllers: [PositionsController],
  providers: [PositionPublisher, PositionsService],
  exports: [PositionPublisher, PositionsService],
})
export class PositionsModule {}
