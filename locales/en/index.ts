import account from './account.json';
import ads from './ads.json';
import auth from './auth.json';
import board from './board.json';
import cards from './cards.json';
import catalogue from './catalogue.json';
import coHosts from './coHosts.json';
import common from './common.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import dates from './dates.json';
import editor from './editor.json';
import email from './email.json';
import errors from './errors.json';
import events from './events.json';
import followUp from './followUp.json';
import guestPage from './guestPage.json';
import guests from './guests.json';
import invitation from './invitation.json';
import notifications from './notifications.json';
import partyDay from './partyDay.json';
import paywall from './paywall.json';
import photos from './photos.json';
import polls from './polls.json';
import potluck from './potluck.json';
import replies from './replies.json';
import send from './send.json';
import share from './share.json';
import thankYous from './thankYous.json';
import validation from './validation.json';

export const en = {
  account,
  ads,
  auth,
  board,
  cards,
  catalogue,
  coHosts,
  common,
  contacts,
  dashboard,
  dates,
  editor,
  email,
  errors,
  events,
  followUp,
  guestPage,
  guests,
  invitation,
  notifications,
  partyDay,
  paywall,
  photos,
  polls,
  potluck,
  replies,
  send,
  share,
  thankYous,
  validation,
};
