import { Module } from '@nestjs/common';
import { PositionBoards } from './position-boards';
import { PositionsController } from './positions.controller';
import { PositionsService } from './positions.service';

@Module({
  controllers: [PositionsController],
  providers: [PositionBoards, PositionsService],
  exports: [PositionBoards, PositionsService],
})
export class PositionsModule {}
