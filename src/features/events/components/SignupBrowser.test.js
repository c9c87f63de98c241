import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../../test';
import { SignupBrowser } from './SignupBrowser';

async function renderBrowser(url = 'https://club.example/open') {
  await renderWithProviders(<SignupBrowser url={url} />);
  return screen.queryByTestId('web-view')?.props;
}

beforeEach(() => Linking.openURL.mockClear());

describe('SignupBrowser', () => {
  it('shows the host name of the current page', async () => {
    const webViewProps = await renderBrowser();

    act(() => webViewProps.onNavigate('https://pay.example/checkout'));

    expect(screen.getByText('pay.example')).toBeOnTheScreen();
  });

  it('shows progress until the page has loaded', async () => {
    const webViewProps = await renderBrowser();
    expect(screen.getByLabelText('Loading the page')).toBeOnTheScreen();

    act(() => webViewProps.onProgress(1));

    expect(screen.queryByLabelText('Loading the page')).toBeNull();
  });

  it('hands an http link to the system instead of loading it', async () => {
    const webViewProps = await renderBrowser();

    expect(webViewProps.shouldLoadUrl('http://club.example/form')).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith('http://club.example/form');
  });

  it.each(['file:///tmp/page.html', 'otherapp://open'])(
    'neither loads nor opens %s',
    async (url) => {
      const webViewProps = await renderBrowser();

      expect(webViewProps.shouldLoadUrl(url)).toBe(false);
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );

  it('mounts no web view for an http URL', async () => {
    expect(await renderBrowser('http://club.example/open')).toBeUndefined();
  });

  it('opens the page in the system browser', async () => {
    await renderBrowser();

    await userEvent.press(screen.getByRole('button', { name: 'Open in browser' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://club.example/open');
  });
});
