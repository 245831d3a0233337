import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../src/root';
import type { AppServices } from '../src/services';
import { createFakeServices } from './fakeServices';

/** Renders the whole app on real SQLite files, and waits for its first screen. */
export async function renderApp(overrides: Partial<AppServices> = {}): Promise<AppServices> {
  const services = createFakeServices(overrides);
  render(<App services={services} />);
  await screen.findByLabelText('Rechercher un mot');
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control!));
}

export function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Rechercher un mot'), query);
}

/** Opens the Summary of the first search result whose title is `word`. */
export async function openWord(word: string): Promise<void> {
  typeQuery(word);
  await pressControl(new RegExp(`^${word}(,| →)`));
  await screen.findByLabelText(/^Définitions · /);
}

/** `dictionary` is the French name on the Summary's card. */
export async function openDictionary(word: string, dictionary: string): Promise<void> {
  await openWord(word);
  await pressControl(new RegExp(`^${dictionary} · `));
  await screen.findByRole('link', { name: /^Source/ });
}

/** Taps the first occurrence of `word` in a body of text. */
export async function pressWord(word: string): Promise<void> {
  const [span] = await screen.findAllByText(word);
  await act(async () => fireEvent.press(span!));
}

export async function swipePage(direction: 'left' | 'right'): Promise<void> {
  const event = { translationX: direction === 'left' ? -600 : 600, velocityX: 0 };
  await act(async () => fireGestureHandler(getByGestureTestId('page-turn'), [event]));
}

/** Delivers `url` to the app that `renderApp` started with `services`. */
export async function sendLink({ subscribeToLinks }: AppServices, url: string): Promise<void> {
  await waitFor(() => expect(subscribeToLinks).toHaveBeenCalled());
  await act(async () => jest.mocked(subscribeToLinks).mock.lastCall![0](url));
}

/** The size persists until the end of the test file. */
export async function setTabletOrientation(orientation: 'portrait' | 'landscape'): Promise<void> {
  const [width, height] = orientation === 'portrait' ? [820, 1180] : [1180, 820];
  const window = { width, height, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window, screen: window }));
}
