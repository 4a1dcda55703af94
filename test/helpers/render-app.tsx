import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { Root } from '@/app/root';
import { deviceShareSheet } from '@/src/infrastructure/share/share.adapter';
import { screenToasts } from '@/src/infrastructure/toasts/toasts.adapter';
import { createMemoryStorage } from '../fakes/memory-storage';
import { createRecordingClipboard } from '../fakes/recording-clipboard';

const LIST_LAYOUT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 640 } },
  persist() {},
};
const laidOut = new WeakSet();
const backListeners = new Set<() => boolean>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

jest.spyOn(View.prototype, 'measure').mockImplementation((answer) => answer(0, 0, 390, 64, 0, 0));

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets saves and frames finish. Jest lays nothing out, so each new list is told its size. */
async function settle() {
  await wait(50);
  for (const list of screen.UNSAFE_queryAllByType(ScrollView)) {
    if (laidOut.has(list.instance)) continue;
    laidOut.add(list.instance);
    await act(async () => list.props.onLayout?.(LIST_LAYOUT));
  }
  await wait(50);
}

/** Launches the whole app. With no library and no storage, as a fresh install. */
export async function renderApp({ library = {}, ...overrides } = {}) {
  jest.useFakeTimers({ now: Date.now() });
  const services = {
    storage: createMemoryStorage(library),
    clipboard: createRecordingClipboard(),
    mail: { isAvailable: jest.fn(async () => true), compose: jest.fn() },
    haptics: { tap: jest.fn() },
    shareSheet: deviceShareSheet,
    toasts: screenToasts,
    ...overrides,
  };
  render(<Root services={services} />);
  await settle();
  return services;
}

export function restart({ storage }) {
  screen.unmount();
  return renderApp({ storage });
}

export const button = (name) => screen.getByRole('button', { name });
export const field = (name) =>
  screen.getAllByLabelText(name).find(({ type }) => type === 'TextInput');

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(typeof name === 'string' ? button(name) : name);
    await settle();
  }
}

export const openTab = (name) =>
  tap(screen.getByRole(/^(tab|button)$/, { name: new RegExp(`^${name}($|, tab)`) }));

export async function fill(values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) fireEvent.changeText(field(name), text);
  await settle();
}

export async function renderTab(name, library) {
  const services = await renderApp({ library });
  await openTab(name);
  return services;
}

/** As Android does it: the newest listener first, until one takes the press. */
export async function pressBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await settle();
}

export function moveKeyboard(event: 'keyboardWillShow' | 'keyboardWillHide', height: number) {
  const listeners = KeyboardEvents.addListener.mock.calls.filter(([name]) => name === event);
  act(() => listeners.forEach(([, listener]) => listener({ height })));
}
