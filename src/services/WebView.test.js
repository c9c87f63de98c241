import { render, screen } from '@testing-library/react-native';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function shouldStartLoad(request, shouldLoadUrl) {
  render(<WebView url="https://club.example" shouldLoadUrl={shouldLoadUrl} />);
  return screen.root.props.onShouldStartLoadWithRequest(request);
}

test('blocks a top-level navigation that shouldLoadUrl refuses', () => {
  expect(shouldStartLoad({ url: 'https://other.example' }, () => false)).toBe(false);
});

test('blocks an embedded frame that does not use https', () => {
  expect(shouldStartLoad({ url: 'tel:600000000', isTopFrame: false }, () => true)).toBe(false);
});
