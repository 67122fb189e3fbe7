import { Module } from '@nestjs/common';
import { DutyModule } from '../duty/duty.module';
import { AlertsController } from './alerts.controller';
import { AlertsService } from './alerts.service';
import { EscalationService } from './escalation.service';
import { MaydaysService } from './maydays.service';
import { ResponsesService } from './responses.service';
import { RollCallsService } from './roll-calls.service';
import { TextsService } from './texts.service';

@Module({
  imports: [DutyModule],
  controllers: [AlertsController],
  providers: [
    AlertsService,
    MaydaysService,
    ResponsesService,
    RollCallsService,
    EscalationService,
    TextsService,
  ],
})
export class AlertsModule {}
