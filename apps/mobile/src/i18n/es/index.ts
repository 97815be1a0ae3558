import actions from './actions.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import drafts from './drafts.json';
import filters from './filters.json';
import forms from './forms.json';
import history from './history.json';
import insights from './insights.json';
import inspections from './inspections.json';
import media from './media.json';
import profile from './profile.json';
import records from './records.json';
import reminders from './reminders.json';
import reportDetail from './reportDetail.json';
import reports from './reports.json';
import sharing from './sharing.json';
import sync from './sync.json';
import terms from './terms.json';

export default {
  common,
  terms,
  auth,
  dashboard,
  drafts,
  reports,
  forms,
  history,
  media,
  records,
  reportDetail,
  actions,
  inspections,
  filters,
  insights,
  sharing,
  sync,
  profile,
  reminders,
};
