import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import { Network } from '../http/network';
import { Input, Serve } from '../http/serve';
import { SignInService } from './sign-in.service';

@Controller()
export class AuthController {
  constructor(private readonly signIns: SignInService) {}

  @Serve(routes.requestCode)
  requestCode(
    @Input() { body }: InputOf<Routes['requestCode']>,
    @Network() network: string,
  ) {
    return this.signIns.requestCode(body.identifier, network);
  }

  @Serve(routes.verifyCode)
  verifyCode(@Input() { body }: InputOf<Routes['verifyCode']>) {
    return this.signIns.verify(body);
  }

  @Serve(routes.refresh)
  refresh(@Input() { body }: InputOf<Routes['refresh']>) {
    return this.signIns.refresh(body.refreshToken);
  }
}
