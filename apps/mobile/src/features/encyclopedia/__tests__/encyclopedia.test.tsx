import { act, screen } from '@testing-library/react-native';
import { openWord, pressControl, renderApp } from '../../../../test/renderApp';
import type { WebViewProps } from '../../../services';
import { classifyUrl, createArticleUrl } from '../articleUrl';

async function openEncyclopedia() {
  const WebView = jest.fn((_props: WebViewProps) => null);
  const services = await renderApp({ WebView });
  await openWord('Paris');
  await pressControl('Encyclopédie');
  return { ...services, getWebViewProps: () => WebView.mock.lastCall![0] };
}

test('the title is encoded as one parameter', () => {
  expect(new URL(createArticleUrl('L’Isle & co #1?')).searchParams.get('search')).toBe(
    "L'Isle & co #1?",
  );
});

test.each([
  ['https://fr.m.wikipedia.org/wiki/Paris', 'encyclopedia'],
  ['http://fr.wikipedia.org/wiki/Paris', 'external'],
  ['https://fr.wikipedia.org.example.com/', 'external'],
  ['https://fr.wikipedia.org@example.com/', 'external'],
  ['intent://scan', 'blocked'],
])('%s is %s', (url, expected) => {
  expect(classifyUrl(url)).toBe(expected);
});

test('a skeleton shows until the article has loaded', async () => {
  const { getWebViewProps } = await openEncyclopedia();
  expect(screen.getByLabelText('Chargement')).toBeOnTheScreen();
  act(() => getWebViewProps().onLoad());
  expect(screen.queryByLabelText('Chargement')).toBeNull();
});

test('a failed load offers to retry, even when its end is reported afterwards', async () => {
  const { getWebViewProps } = await openEncyclopedia();
  act(() => {
    getWebViewProps().onError();
    getWebViewProps().onLoad();
  });
  expect(screen.getByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
});

test('another site opens in the system browser', async () => {
  const { getWebViewProps, openExternalUrl } = await openEncyclopedia();
  expect(getWebViewProps().onNavigationRequest('https://example.com/')).toBe(false);
  expect(openExternalUrl).toHaveBeenCalledWith('https://example.com/');
});
