import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { idSchema } from '@/domain/primitives';
import type { DateTimePickerProps } from '@/services/services';
import { buildContact, phone, reportConnectivity } from '@/tests/support/app/phone';
import { changePicker, readPicker } from '@/tests/support/app/pickers';
import { createId } from './createId';
import { deviceServices } from './deviceServices';

const { connectivity, contacts, dateTimePicker, system } = deviceServices;

describe('connectivity', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(async () => {
    globalThis.fetch = jest.fn();
    phone.isConnected = false;
    unsubscribe = connectivity.subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());
  });
  afterEach(() => unsubscribe());

  it('reports the state at the time of subscription', () => {
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('reports a new connection without a request to a third party', () => {
    reportConnectivity(true);

    expect(listener).toHaveBeenLastCalledWith(true);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('contacts', () => {
  const accessLevels = Platform.select({
    ios: ['granted', 'limited', 'denied'],
    android: ['granted', 'denied'],
  });

  it.each(accessLevels)('reports %s access', async (access) => {
    phone.contactsAccess = access;

    expect(await contacts.requestAccess()).toBe(access);
  });

  it('replaces a missing name, label or address with an empty string', async () => {
    phone.contacts = [
      buildContact({ id: '1', emails: [{ label: 'home' }], phones: [{ number: '2025550143' }] }),
    ];

    expect(await contacts.listContacts()).toEqual([
      {
        id: '1',
        name: '',
        emails: [{ label: 'home', value: '' }],
        phones: [{ label: '', value: '2025550143' }],
      },
    ]);
  });
});

describe.each(['Pacific/Kiritimati', 'Pacific/Honolulu'])('the picker on a phone in %s', (zone) => {
  const props: DateTimePickerProps = {
    mode: 'date',
    value: { date: '2027-05-08', time: '23:30' },
    accentColor: '#6248c4',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };

  beforeEach(() => {
    phone.timeZone = zone;
  });

  it('shows the given value and range', async () => {
    const range = { minimumDate: '2027-05-01', maximumDate: '2027-05-08' };

    render(<dateTimePicker.Picker {...props} {...range} />);

    expect(await readPicker()).toMatchObject({ value: props.value, ...range });
  });

  it.each([
    ['date', '2027-12-31'],
    ['time', '00:15'],
  ] as const)('reports the picked %s', async (mode, value) => {
    render(<dateTimePicker.Picker {...props} mode={mode} />);

    await changePicker({ [mode]: value });

    expect(props.onChange).toHaveBeenCalledWith({ ...props.value, [mode]: value });
  });
});

describe('system', () => {
  it.each([
    ['America/Denver', 'America/Denver'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    [null, 'UTC'],
  ])('reports the time zone %s as %s', (timeZone, expected) => {
    phone.timeZone = timeZone;

    expect(system.getTimeZone()).toBe(expected);
  });
});

describe('createId', () => {
  it('returns different valid ids without a global crypto object, which Hermes lacks', () => {
    delete globalThis.crypto;

    const [firstId, secondId] = [createId(), createId()].map((id) => idSchema.parse(id));

    expect(firstId).not.toBe(secondId);
  });
});
