import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import cycle from './cycle.json';
import dataExport from './export.json';
import home from './home.json';
import insights from './insights.json';
import markers from './markers.json';
import navigation from './navigation.json';
import partner from './partner.json';
import planner from './planner.json';
import protocol from './protocol.json';
import questions from './questions.json';
import reports from './reports.json';
import review from './review.json';
import system from './system.json';

export const en = {
  account,
  auth,
  common,
  cycle,
  export: dataExport,
  home,
  insights,
  markers,
  navigation,
  partner,
  planner,
  protocol,
  questions,
  reports,
  review,
  system,
};
