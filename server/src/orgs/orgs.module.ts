import { Module } from '@nestjs/common';
import { DutyModule } from '../duty/duty.module';
import { AgenciesController } from './agencies.controller';
import { AgenciesService } from './agencies.service';
import { OrgsController } from './orgs.controller';
import { OrgsService } from './orgs.service';

@Module({
  imports: [DutyModule],
  controllers: [OrgsController, AgenciesController],
  providers: [OrgsService, AgenciesService],
})
export class OrgsModule {}
