import { execFileSync } from 'node:child_process';

describe('2027-06-12 18:00 in Los Angeles', () => {
  it.each(['UTC', 'Asia/Tokyo'])(
    'is that time wherever guests read it, on a server in %s',
    (TZ) => {
      const content = {
        startsAt: '2027-06-13T01:00:00.000Z',
        endsAt: null,
        timeZone: 'America/Los_Angeles',
      };

      // A Jest worker cannot change its own time zone.
      const output = execFileSync(
        process.execPath,
        [
          '--import',
          'tsx',
          require.resolve('@/tests/support/server/printInvitation'),
          JSON.stringify(content),
        ],
        { env: { ...process.env, TZ }, encoding: 'utf8' },
      );

      expect(JSON.parse(output)).toEqual({
        page: expect.stringContaining('Saturday, June 12 6 PM · Pacific Time'),
        email: expect.stringContaining('Saturday, June 12, 6 PM'),
        sms: expect.stringContaining('Saturday, June 12, 6 PM'),
        calendar: expect.stringContaining('DTSTART:20270613T010000Z'),
      });
    },
  );
});
