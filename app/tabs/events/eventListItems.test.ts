import { buildDraft } from '@/tests/support/app/buildDraft';
import { buildDraftEvent, buildPublishedEvent, TEST_NOW } from '@/tests/support/builders';
import { buildSchedule } from '@/tests/support/buildSchedule';
import { listEventItems } from './eventListItems';

function buildEventOn(date: string) {
  return buildPublishedEvent({ id: date, ...buildSchedule({ date }) });
}

describe('listEventItems', () => {
  it('lists the next event, then upcoming events, drafts and past events', () => {
    const dates = ['2027-03-01', '2027-07-01', '2027-05-15', '2027-04-01', '2027-06-01'];
    const draft = buildDraft();

    expect(listEventItems(dates.map(buildEventOn), [draft], TEST_NOW)).toMatchObject([
      { type: 'next', id: '2027-05-15' },
      { type: 'header', id: 'upcoming' },
      { type: 'upcoming', id: '2027-06-01' },
      { type: 'upcoming', id: '2027-07-01' },
      { type: 'header', id: 'drafts' },
      { type: 'draft', draft },
      { type: 'header', id: 'past' },
      { type: 'past', id: '2027-04-01' },
      { type: 'past', id: '2027-03-01' },
    ]);
  });

  it('offers to plan an event when nothing follows the next one', () => {
    const items = listEventItems([buildEventOn('2027-05-15')], [], TEST_NOW);

    expect(items.map(({ type }) => type)).toEqual(['next', 'header', 'planPrompt']);
  });

  it('is empty when the only event is a draft that this phone has deleted', () => {
    expect(listEventItems([buildDraftEvent()], [], TEST_NOW)).toEqual([]);
  });

  it('gives a sent event and a conflicting draft of it different ids', () => {
    const event = buildPublishedEvent();

    const items = listEventItems([event], [buildDraft({ id: event.id })], TEST_NOW);

    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });
});
