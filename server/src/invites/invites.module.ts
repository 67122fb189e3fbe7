import { Module } from '@nestjs/common';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { JoinService } from './join.service';

@Module({
  controllers: [InvitesController],
  providers: [InvitesService, JoinService],
  exports: [InvitesService],
})
export class InvitesModule {}
