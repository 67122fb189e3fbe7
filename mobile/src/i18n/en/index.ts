import admin from './admin';
import alerts from './alerts';
import auth from './auth';
import common from './common';
import comms from './comms';
import desk from './desk';
import duty from './duty';
import errors from './errors';
import join from './join';
import map from './map';
import names from './names';
import notifications from './notifications';
import phone from './phone';
import records from './records';
import settings from './settings';

export const en = {
  admin,
  alerts,
  auth,
  common,
  comms,
  desk,
  duty,
  errors,
  join,
  map,
  names,
  notifications,
  phone,
  records,
  settings,
} as const;
