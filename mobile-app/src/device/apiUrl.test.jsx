import { render, screen } from '@testing-library/react-native';
import { createConfigurationErrorApp } from '../runtime/ErrorScreen';
import { findApiUrlError } from './apiUrl';

test('accepts an HTTPS address', () => {
  expect(findApiUrlError('https://example.com:8443/api')).toBeNull();
});

test.each([undefined, ''])('refuses %p as missing', (apiUrl) => {
  expect(findApiUrlError(apiUrl)).toContain('EXPO_PUBLIC_API_URL is not set');
});

test.each(['http://example.com', '/api', 'example.com', 'https://'])('refuses %p', (apiUrl) => {
  expect(findApiUrlError(apiUrl)).toContain('must be an https:// address');
});

test('shows the reason for a refusal without any service or provider', () => {
  const App = createConfigurationErrorApp(findApiUrlError('http://example.com'));
  render(<App />);
  expect(screen.getByText(/"http:\/\/example.com". It must be an https/)).toBeVisible();
});
