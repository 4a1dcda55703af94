import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { buildLibrary, greetingLibrary } from '@/test/helpers/build-library';
import {
  button,
  field,
  fill,
  openTab,
  renderApp,
  renderTab,
  restart,
  tap,
  wait,
} from '@/test/helpers/render-app';

const titles = () =>
  screen
    .getAllByLabelText(/^Options for /)
    .map((each) => each.props.accessibilityLabel.replace('Options for ', ''));

async function perform(title, actionName) {
  fireEvent(button(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait(50);
}

test('a dropped row keeps its new place over a restart', async () => {
  const app = await renderTab(
    'Workflow',
    buildLibrary([{ script: 'A' }, { script: 'B' }, { script: 'C' }]),
  );
  const {
    data: [a, b, c],
    onDragEnd,
  } = screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(() => onDragEnd({ from: 2, to: 0, data: [c, a, b] }));
  await restart(app);
  await openTab('Workflow');
  expect(titles()).toEqual(['C', 'A', 'B']);
});

test("a screen reader's actions move and delete, and stop at the ends", async () => {
  await renderTab('Workflow', buildLibrary([{ section: 'A' }, { input: 'B' }, { script: 'C' }]));
  await perform('A', 'up');
  await perform('A', 'down');
  expect(titles()).toEqual(['B', 'A', 'C']);
  await perform('A', 'delete');
  expect(titles()).toEqual(['B', 'C']);
});

test('an input is offered once, and taking it out drops its value', async () => {
  await renderApp({ library: greetingLibrary() });
  await fill({ 'Customer Name': 'Dana' });
  await openTab('Workflow');
  await tap('Options for Customer Name', 'Delete', 'Add input', 'Customer Name');
  expect(titles()).toEqual(['Greet', 'Customer Name']);
  await tap('Add input', 'Go to Inputs');
  expect(button('Edit Customer Name')).toBeOnTheScreen();
  await openTab('Messages');
  expect(field('Customer Name')).toHaveDisplayValue('');
});

test('the selector edits another platform without switching Messages', async () => {
  const { storage } = await renderTab('Platforms', greetingLibrary());
  await tap('Duplicate Pool');
  await openTab('Workflow');
  await tap('Editing Workflow For: Pool', 'Pool copy', 'Add section');
  await fill({ 'Section title': 'Leaving' });
  await tap('Save');
  expect(titles()).toEqual(['Customer Name', 'Greet', 'Leaving']);
  expect(storage.document('meta').activePlatformId).toBe('Pool');
  await tap('Editing Workflow For: Pool copy', 'Pool');
  expect(titles()).toEqual(['Customer Name', 'Greet']);
});
