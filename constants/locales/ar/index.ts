import admin from './admin.json';
import auth from './auth.json';
import common from './common.json';
import door from './door.json';
import errors from './errors.json';
import format from './format.json';
import timetableImport from './import.json';
import mosques from './mosques.json';
import notifications from './notifications.json';
import profile from './profile.json';
import reservations from './reservations.json';
import reserve from './reserve.json';
import schedule from './schedule.json';
import settings from './settings.json';
import timetable from './timetable.json';

export const ar = {
  admin,
  auth,
  common,
  door,
  errors,
  format,
  import: timetableImport,
  mosques,
  notifications,
  profile,
  reservations,
  reserve,
  schedule,
  settings,
  timetable,
};
