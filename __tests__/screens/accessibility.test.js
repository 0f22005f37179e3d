import { screen } from '@testing-library/react-native';
import { renderList, runListAction } from '../../test/screens/flows';
import {
  getButton,
  openRow,
  pressButton,
  queryButton,
} from '../../test/screens/steps';

// The Jest preset mocks these components, whose real code translates `aria-*` for the native view.
const TRANSLATING_TYPES = ['View', 'Text', 'TextInput', 'Image'];
const NATIVE_PROP_NAMES = {
  'aria-label': 'accessibilityLabel',
  'aria-hidden': 'accessibilityElementsHidden',
};

/** Describes each `aria-*` prop that reaches a native view, which ignores it, without its native equivalent. */
function findIgnoredAriaProps() {
  return screen.container
    .queryAll(({ type }) => !TRANSLATING_TYPES.includes(type))
    .flatMap(({ type, props }) =>
      Object.entries(NATIVE_PROP_NAMES)
        .filter(
          ([ariaName, nativeName]) =>
            props[ariaName] && props[ariaName] !== props[nativeName],
        )
        .map(([ariaName]) => `${type} ${ariaName}=${props[ariaName]}`),
    );
}

// Home and the list stay mounted beneath each screen, so they are checked too.
test.each([
  ['Columns', () => pressButton('Columns')],
  ['Export', () => pressButton('Export')],
  ['Summary', () => runListAction('Summary')],
  ['the row editor', () => openRow('a.txt')],
])(
  'on %s, every label and hidden state reaches the native view',
  async (_, openScreen) => {
    await renderList();
    await openScreen();

    expect(findIgnoredAriaProps()).toEqual([]);
  },
);

test('a sheet hides the screen behind it from screen readers', async () => {
  await renderList();
  await pressButton('More');

  expect(getButton('Rename')).toBeOnTheScreen();
  expect(queryButton('Export')).toBeNull();
});
