import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { PositionsModule } from '../positions/positions.module';
import { PollController } from './poll.controller';
import { PollService } from './poll.service';
import { Sessions } from './sessions';
import { SocketCalls } from './socket-calls';
import { SocketServer } from './socket-server';

@Module({
  imports: [DiscoveryModule, PositionsModule],
  controllers: [PollController],
  providers: [PollService, Sessions, SocketCalls, SocketServer],
})
export class RealtimeModule {}
