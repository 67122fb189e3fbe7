import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { DevicesModule } from '../devices/devices.module';
import { MembersModule } from '../members/members.module';
import { AccountsController } from './accounts.controller';
import { AlertPhoneService } from './alert-phone.service';
import { DeletionService } from './deletion.service';
import { ProfileService } from './profile.service';

@Module({
  imports: [AuthModule, DevicesModule, MembersModule],
  controllers: [AccountsController],
  providers: [AlertPhoneService, DeletionService, ProfileService],
})
export class AccountsModule {}
