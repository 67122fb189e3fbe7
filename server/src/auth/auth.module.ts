import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { CodeService } from './code.service';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [AuthController],
  providers: [CodeService, SignInService],
  exports: [CodeService],
})
export class AuthModule {}
