import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TokenService } from '../auth/token.service';
import { Gate } from './gate';
import { RouteGuard } from './route.guard';

@Global()
@Module({
  providers: [Gate, TokenService, { provide: APP_GUARD, useClass: RouteGuard }],
  exports: [Gate, TokenService],
})
export class AccessModule {}
