import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { FoundationModule, type Foundation } from './foundation.module';

@Module({
  imports: [AccessModule],
})
export class AppModule {
  static on(foundation: Foundation): DynamicModule {
    return { module: AppModule, imports: [FoundationModule.on(foundation)] };
  }
}
