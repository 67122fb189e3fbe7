import { Global, Module, type DynamicModule } from '@nestjs/common';
import { Database } from './database/database';
import { DeliveryService } from './delivery/delivery.service';
import { Housekeeping } from './housekeeping/housekeeping';
import { AttemptLimiter } from './limits/attempt-limiter';
import { RequestLimiter } from './limits/request-limiter';
import { Log } from './logging/log';
import { Metrics } from './metrics/metrics';
import { MetricsListener } from './metrics/metrics.listener';
import { Settings } from './settings/settings';

export interface Foundation {
  settings: Settings;
  log: Log;
  db: Database;
}

const services = [
  AttemptLimiter,
  DeliveryService,
  Housekeeping,
  Metrics,
  RequestLimiter,
];

/** What any module may ask for without importing it. */
@Global()
@Module({ providers: [...services, MetricsListener], exports: services })
export class FoundationModule {
  static on({ settings, log, db }: Foundation): DynamicModule {
    return {
      module: FoundationModule,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Log, useValue: log },
        { provide: Database, useValue: db },
      ],
      exports: [Settings, Log, Database],
    };
  }
}
