import account from './account.json';
import ads from './ads.json';
import auth from './auth.json';
import cards from './cards.json';
import catalogue from './catalogue.json';
import common from './common.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import dates from './dates.json';
import editor from './editor.json';
import email from './email.json';
import errors from './errors.json';
import events from './events.json';
import guestPage from './guestPage.json';
import guests from './guests.json';
import invitation from './invitation.json';
import paywall from './paywall.json';
import photos from './photos.json';
import send from './send.json';
import site from './site.json';
import validation from './validation.json';

export const en = {
  account,
  ads,
  auth,
  cards,
  catalogue,
  common,
  contacts,
  dashboard,
  dates,
  editor,
  email,
  errors,
  events,
  guestPage,
  guests,
  invitation,
  paywall,
  photos,
  send,
  site,
  validation,
};
