import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AccountsModule } from './accounts/accounts.module';
import { AlertsModule } from './alerts/alerts.module';
import { AuthModule } from './auth/auth.module';
import { ConversationsModule } from './conversations/conversations.module';
import { DevicesModule } from './devices/devices.module';
import { DutyModule } from './duty/duty.module';
import { EventsModule } from './events/events.module';
import { FoundationModule, type Foundation } from './foundation.module';
import { InvitesModule } from './invites/invites.module';
import { MediaModule } from './media/media.module';
import { MembersModule } from './members/members.module';
import { MessagesModule } from './messages/messages.module';
import { OrgsModule } from './orgs/orgs.module';
import { RecordsModule } from './records/records.module';
import { RealtimeModule } from './realtime/realtime.module';
import { SiteModule } from './site/site.module';

@Module({
  imports: [
    AccessModule,
    AccountsModule,
    AlertsModule,
    AuthModule,
    ConversationsModule,
    DevicesModule,
    DutyModule,
    EventsModule,
    InvitesModule,
    MediaModule,
    MembersModule,
    MessagesModule,
    OrgsModule,
    RecordsModule,
    RealtimeModule,
    SiteModule,
  ],
})
export class AppModule {
  static on(foundation: Foundation): DynamicModule {
    return { module: AppModule, imports: [FoundationModule.on(foundation)] };
  }
}
