import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function shouldStartLoad(request, shouldLoadUrl) {
  render(<WebView url="https://club.example" shouldLoadUrl={shouldLoadUrl} />);
  return screen.root.props.onShouldStartLoadWithRequest(request);
}

afterEach(() => jest.restoreAllMocks());

test('blocks a top-level navigation that shouldLoadUrl refuses', () => {
  expect(shouldStartLoad({ url: 'https://other.example' }, () => false)).toBe(false);
});

test('blocks an embedded frame that does not use https', () => {
  expect(shouldStartLoad({ url: 'tel:600000000', isTopFrame: false }, () => true)).toBe(false);
});

test("returns to the previous page on Android's back action", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = jest.fn();
  render(<WebView url="https://club.example" onNavigate={jest.fn()} />, {
    createNodeMock: () => ({ goBack }),
  });
  fireEvent(screen.root, 'navigationStateChange', { url: 'https://pay.example', canGoBack: true });

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(goBack).toHaveBeenCalled();
});
