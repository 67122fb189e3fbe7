import {
  Global,
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Database } from './database/database';
import { Log } from './logging/log';
import { Settings } from './settings/settings';

export interface Foundation {
  settings: Settings;
  log: Log;
  db: Database;
}

/** Offers the settings, the log and the database to every module. */
@Global()
@Module({})
export class FoundationModule implements OnApplicationShutdown {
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

  constructor(private readonly db: Database) {}

  onApplicationShutdown() {
    return this.db.$client.end();
  }
}
