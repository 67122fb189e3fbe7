import { Module } from '@nestjs/common';
import { ConversationsController } from './conversations.controller';
import { ConversationsService } from './conversations.service';
import { GroupsService } from './groups.service';
import { MarksService } from './marks.service';

@Module({
  controllers: [ConversationsController],
  providers: [ConversationsService, GroupsService, MarksService],
})
export class ConversationsModule {}
