import { parseGuestList } from './guestImport';

const ANN = { name: 'Ann Lee', email: 'ann@example.com', phoneE164: '+12025550143' };
const BO = { name: 'Bo Kim', email: 'bo@example.com', phoneE164: null };
const ADDRESSES = 'ann@example.com,202-555-0143';

function expectGuests(lines: string[], guests: object[]) {
  expect(parseGuestList(lines.join('\n'), 'US')).toMatchObject({ guests, rejectedRows: [] });
}

describe('address book exports', () => {
  it.each([
    [
      'Name,Given Name,Family Name,Name Prefix,Birthday,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Organization 1 - Name',
      'Ann Lee,Ann,Lee,,1985-02-03,* Home,ann@example.com ::: lee@example.com,Home,202-555-0100,Mobile,202-555-0143,Acme',
    ],
    [
      'First Name,Middle Name,Last Name,Phonetic First Name,Nickname,File As,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,E-mail 2 - Label,E-mail 2 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
      'Ann,,Lee,An,Annie,,Acme,* myContacts,Home,ann@example.com,Work,lee@example.com,Work Fax,202-555-0100,,+1 202-555-0143 ::: +1 202-555-0101',
    ],
    [
      "Title,First Name,Last Name,Company,Assistant's Phone,Business Fax,Home Phone,Home Phone 2,Mobile Phone,Children,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address,Notes,Spouse",
      'Dr,Ann,Lee,Acme,202-555-0100,202-555-0101,202-555-0102,202-555-0103,(202) 555-0143,Mia,ann@example.com,SMTP,Annie (ann@example.com),lee@example.com,"Gate code,\n202-555-0104",Bo',
    ],
    [
      "Name,Email,Phone,Reply,Adults,Children,Children's names,Allergies,Phone on the day,Note",
      "Ann Lee,ann@example.com,'+12025550143,Yes,2,1,Mia,Nuts,'+12025550100,See you",
    ],
  ])('reads %s', (header, row) => expectGuests([header, row], [ANN]));

  it('uses the home number when there is no mobile number', () => {
    expectGuests(['Name,Email,Home Phone,Mobile Phone', `Ann Lee,${ADDRESSES},`], [ANN]);
  });

  it.each(['Home Fax', 'Notes', 'Phone on the day', 'Student ID'])(
    'reads no number from the column %j',
    (heading) => expectGuests([`Name,Email,${heading}`, 'Bo Kim,bo@example.com,2025550100'], [BO]),
  );
});

describe('spreadsheets', () => {
  it.each([
    ['GUEST_NAME,emailAddress,Cell #', `Ann Lee,${ADDRESSES}`],
    ['Who,Contact,Number', `Ann Lee,${ADDRESSES}`],
    ['Surname,First name,Email,Tel.', `Lee,Ann,${ADDRESSES}`],
    ['Name,Surname,Email,Phone', `Ann,Lee,${ADDRESSES}`],
    ['Name,Vorname,E-Mail-Adresse,Handy', `Lee,Ann,${ADDRESSES}`],
    ['Имя,Электронная почта,Телефон', `Ann Lee,${ADDRESSES}`],
    ['名前,メール,電話', `Ann Lee,${ADDRESSES}`],
    [
      'Timestamp,What is your name?,Your email,Best phone',
      `1/9/2027 10:32:11,Ann Lee,${ADDRESSES}`,
    ],
    ['Name,Parent staying?,Email,Phone', `Ann Lee,Yes,${ADDRESSES}`],
    ['Name,Email,Phone,Kids', `**Ann Lee**,${ADDRESSES},2E+00`],
    ['Name,Phone,Email', `Ann Lee,${ADDRESSES}`],
    ['Name,Email,Phone', 'Ann Lee,ann@example.com (work),2025550143.0'],
    ['Name,Email,Phone', 'Ann Lee,mailto:ann@example.com,="+12025550143"'],
    ['| Name | Email | Phone |\n|---|---|---|', '| Ann Lee | ann@example.com | 2025550143 |'],
  ])('reads %j above %j', (header, row) => expectGuests([header, row], [ANN]));

  it.each([
    [`Ann,Lee,${ADDRESSES}`, 'Bo,Kim,bo@example.com,'],
    [`1,Yes,Ann Lee,2027-01-09,${ADDRESSES},2`, '2,No,Bo Kim,09.01.2027,bo@example.com,,1'],
    [`Nut allergy,Ann Lee,${ADDRESSES}`, 'Arrives late,Bo Kim,bo@example.com,'],
    [`Ann Lee,${ADDRESSES}`, 'bo@example.com,Bo Kim'],
  ])('reads %j without a header', (...rows) => expectGuests(rows, [ANN, BO]));

  it.each(['"Lee, Ann"', 'Lee, Ann', '"Lee, Ann'])('keeps the comma in the name %s', (cell) => {
    expectGuests(['Name,Email,Phone', `${cell},${ADDRESSES}`], [{ ...ANN, name: 'Lee, Ann' }]);
  });

  it.each(['Bo Kim', '"Bo Kim"', '"Bo Kim'])('reads %s after an unbalanced quote', (cell) => {
    expectGuests(
      ['Name,Email,Phone', `"Ann Lee,${ADDRESSES}`, `${cell},bo@example.com,`],
      [ANN, BO],
    );
  });

  it('does not join rows between two stray quotes', () => {
    expectGuests(
      ['Name,Email,Phone,Note', `Ann Lee,${ADDRESSES},"late`, 'Bo Kim,bo@example.com,,cake 8"'],
      [ANN, BO],
    );
  });

  it('reads two tables with different headers', () => {
    expectGuests(
      ['Name,Email,Phone', `Ann Lee,${ADDRESSES}`, 'Email,Name', 'bo@example.com,Bo Kim'],
      [ANN, BO],
    );
  });
});

describe('class lists', () => {
  it.each(['Child,Parent', "Student name,Parent's name", 'Name,Parent/Guardian', 'Kind,Eltern'])(
    'takes the parent from %j',
    (headings) => expectGuests([`${headings},Email,Phone`, `Mia Lee,Ann Lee,${ADDRESSES}`], [ANN]),
  );

  it.each([
    'Child,Parent 1,Parent 1 Email,Parent 1 Phone,Parent 2,Parent 2 Email',
    'Child,Mother,Email,Phone,Father,Email',
    "Child,Dad,Dad's email,Dad's mobile,Mum,Mum's email",
    'Child,Parent,Email,Phone,Parent 2,Email 2',
  ])('takes both parents from %j', (header) => {
    expectGuests([header, `Mia,Ann Lee,${ADDRESSES},Bo Kim,bo@example.com`], [ANN, BO]);
  });

  it('reads a name and an address from one cell', () => {
    expectGuests(
      ['Child,Mum,Dad', 'Mia,Ann Lee ann@example.com 2025550143,Bo Kim bo@example.com'],
      [ANN, BO],
    );
  });

  it("lists unnamed parents under the child's name", () => {
    expectGuests(
      ['Child,Mother email,Father email', 'Mia,ann@example.com,bo@example.com'],
      [ANN, BO].map(({ email }) => ({ name: 'Mia', email })),
    );
  });
});
