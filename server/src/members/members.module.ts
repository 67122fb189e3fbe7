import { Module } from '@nestjs/common';
import { DutyModule } from '../duty/duty.module';
import { InvitesModule } from '../invites/invites.module';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [DutyModule, InvitesModule],
  controllers: [MembersController],
  providers: [MembersService],
  exports: [MembersService],
})
export class MembersModule {}
