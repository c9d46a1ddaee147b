import { buildContent, TEST_NOW } from '@/tests/support/builders';
import { createSendableContentSchema } from './eventValidation';

const schema = createSendableContentSchema(TEST_NOW);

function listIssues(overrides: Parameters<typeof buildContent>[0]) {
  const issues = schema.safeParse(buildContent(overrides)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`).sort();
}

describe('an event that is about to be sent', () => {
  it('needs no end, deadline, details or note', () => {
    expect(listIssues({ endsAt: null, rsvpDeadline: null, details: '', note: '' })).toEqual([]);
  });

  it('can have its deadline at its start', () => {
    expect(listIssues({ rsvpDeadline: buildContent().startsAt })).toEqual([]);
  });

  it('has its text trimmed', () => {
    expect(schema.parse(buildContent({ title: ' Picnic\n', note: ' ' }))).toMatchObject({
      title: 'Picnic',
      note: '',
    });
  });

  it.each([
    ['title', ' \n', 'titleRequired'],
    ['hostName', '', 'hostNameRequired'],
    ['location', ' ', 'locationRequired'],
    ['startsAt', null, 'startRequired'],
    ['startsAt', TEST_NOW, 'startInPast'],
    ['endsAt', '2027-05-15T18:00:00.000Z', 'endBeforeStart'],
    ['rsvpDeadline', '2027-05-01T03:59:59.999Z', 'deadlineInPast'],
    ['rsvpDeadline', '2027-05-15T18:00:00.001Z', 'deadlineAfterStart'],
  ])('reports a %s of %j as %s', (field, value, message) => {
    expect(listIssues({ [field]: value })).toEqual([`${field}: ${message}`]);
  });

  it('reports every missing field at once', () => {
    expect(listIssues({ title: '', location: '', startsAt: null })).toEqual([
      'location: locationRequired',
      'startsAt: startRequired',
      'title: titleRequired',
    ]);
  });
});
