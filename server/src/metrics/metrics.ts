import { Injectable } from '@nestjs/common';
import { Registry } from 'prom-client';

/** This instance's metrics. Give it to a metric as `registers`. */
@Injectable()
export class Metrics extends Registry {}
