import { Global, Module } from '@nestjs/common';
import { Database } from '../database/database';
import { Housekeeping } from '../housekeeping/housekeeping';
import { Settings } from '../settings/settings';
import { Bus } from './bus';
import { EventLog } from './event-log';
import { EventStream } from './event-stream';
import { pruneEvents } from './events.queries';

@Global()
@Module({
  providers: [Bus, EventLog, EventStream],
  exports: [Bus, EventLog, EventStream],
})
export class EventsModule {
  constructor(housekeeping: Housekeeping, db: Database, settings: Settings) {
    housekeeping.add('events', () =>
      pruneEvents(db, settings.EVENT_RETENTION_DAYS),
    );
  }
}
