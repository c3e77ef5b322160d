import * as auth from './strings/auth';
import * as board from './strings/board';
import * as coach from './strings/coach';
import * as common from './strings/common';
import * as daily from './strings/daily';
import * as drills from './strings/drills';
import * as grades from './strings/grades';
import * as home from './strings/home';
import * as lecture from './strings/lecture';
import * as library from './strings/library';
import * as notes from './strings/notes';
import * as paywall from './strings/paywall';
import * as problem from './strings/problem';
import * as settings from './strings/settings';
import * as sync from './strings/sync';

export const en = {
  auth: auth.en,
  board: board.en,
  coach: coach.en,
  common: common.en,
  daily: daily.en,
  drills: drills.en,
  grades: grades.en,
  home: home.en,
  lecture: lecture.en,
  library: library.en,
  notes: notes.en,
  paywall: paywall.en,
  problem: problem.en,
  settings: settings.en,
  sync: sync.en,
};

export const ja = {
  auth: auth.ja,
  board: board.ja,
  coach: coach.ja,
  common: common.ja,
  daily: daily.ja,
  drills: drills.ja,
  grades: grades.ja,
  home: home.ja,
  lecture: lecture.ja,
  library: library.ja,
  notes: notes.ja,
  paywall: paywall.ja,
  problem: problem.ja,
  settings: settings.ja,
  sync: sync.ja,
};
