import { importWithApp } from '../importWithApp';
import type * as Sample from '.';

export const loadSample = () =>
  importWithApp<typeof Sample>('@turnout/dev/src/sample');
