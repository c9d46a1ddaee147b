import { waitFor } from '@testing-library/react-native';
import { buildNamedRecipients } from '@/tests/support/app/inbox';
import { fillField, findRole, findText, pressButton } from '@/tests/support/app/interactions';
import { phone } from '@/tests/support/app/phone';
import { launchAtDashboard, launchAtGuests } from '@/tests/support/app/screens';

describe('a guest list from elsewhere', () => {
  beforeEach(async () => {
    await launchAtGuests({ guests: [] });
    await pressButton('More ways to add');
    await pressButton('Paste a list or pick a CSV');
  });

  it('is pasted and added after a review that explains a rejected row', async () => {
    await fillField(
      'Names, emails and numbers',
      'Maya Patel <maya@example.com>\nBen Carter (202) 555-0143\nJo Lee jo@example',
    );
    await pressButton('Review');
    await findText('Line 3: the email isn’t complete');

    await pressButton('Add 2 guests');

    expect(await findRole('button', 'Maya Patel, maya@example.com')).toBeOnTheScreen();
    expect(await findRole('button', 'Ben Carter, (202) 555-0143')).toBeOnTheScreen();
  });

  it('is added from a picked CSV file', async () => {
    phone.pickedDocument = 'Name,Email\r\nZoë Müller,zoe@example.com\r\n';
    await pressButton('Pick a CSV file');

    await pressButton('Add 1 guest');

    expect(await findRole('button', 'Zoë Müller, zoe@example.com')).toBeOnTheScreen();
  });
});

describe('exporting the guests of a sent event', () => {
  it('shares a CSV file with a byte order mark, whole accents and no formula', async () => {
    await launchAtDashboard({ guests: buildNamedRecipients('Müller, Zoë', '=1+1') });
    await pressButton(/^Guests, /);

    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(phone.sharedFiles).toMatchObject([{ name: 'guests.csv', mimeType: 'text/csv' }]),
    );
    const text = phone.sharedFiles[0].bytes.toString();
    expect(text).toMatch(/^\ufeff.*"Müller, Zoë"/s);
    expect(text).toContain("'=1+1");
  });
});
