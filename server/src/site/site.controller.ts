import { Controller } from '@nestjs/common';
import { invitePath, type Route } from '@turnout/contract';
import { sql } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { Database } from '../database/database';
import { notFound } from '../http/refusal';
import { Serve } from '../http/serve';
import { Settings } from '../settings/settings';
import { describeApi } from './openapi';

const definePublicRoute = (path: string, summary: string): Route => ({
  method: 'GET',
  path,
  who: 'anyone',
  summary,
  reply: z.json(),
});

/** Public endpoints: the health check, the OpenAPI document and the app association files. */
@Controller()
export class SiteController {
  private readonly api = once(() => describeApi(this.settings.PUBLIC_URL));

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  @Serve(
    definePublicRoute(
      '/health',
      'Whether this instance can reach its database',
    ),
  )
  async health() {
    await this.db.execute(sql`select 1`);
    return { status: 'ok' };
  }

  @Serve(definePublicRoute('/openapi.json', 'The API'))
  openApi() {
    return this.api();
  }

  @Serve(
    definePublicRoute(
      '/.well-known/assetlinks.json',
      'Lets the Android app open invite links',
    ),
  )
  androidLinks() {
    const { ANDROID_APP_ID, ANDROID_CERT_SHA256 } = this.settings;
    if (!ANDROID_APP_ID) {
      throw notFound('Android app');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ];
  }

  @Serve(
    definePublicRoute(
      '/.well-known/apple-app-site-association',
      'Lets the iOS app open invite links',
    ),
  )
  appleLinks() {
    const { IOS_APP_ID } = this.settings;
    if (!IOS_APP_ID) {
      throw notFound('iOS app');
    }
    return {
      applinks: {
        details: [
          { appIDs: [IOS_APP_ID], components: [{ '/': invitePath('*') }] },
        ],
      },
    };
  }
}
