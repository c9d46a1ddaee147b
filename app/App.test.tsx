import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';
import { App } from './App';

describe('an error inside the app', () => {
  const subscribeToAuth = jest.fn();

  beforeEach(async () => {
    jest.mocked(console.error).mockImplementationOnce(() => {});
    subscribeToAuth.mockImplementation(() => {
      throw new Error('Internal detail');
    });
    await renderAsync(
      <App services={{ ...deviceServices, auth: { subscribe: subscribeToAuth } } as Services} />,
    );
  });

  it('shows an apology without the error’s text', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(screen.queryByText(/Internal detail/)).not.toBeOnTheScreen();
  });

  it('lets the user start again', async () => {
    subscribeToAuth.mockImplementation((listener) => listener(null));

    await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
