import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../List';

jest.useFakeTimers();

// Jest has no layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  measureParentSize: () => ({ width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

function buildList(items) {
  return <List data={items} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test("a removed row's late layout event is ignored", () => {
  render(buildList(['first', 'second']));
  let cell = screen.getByText('second');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(buildList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })
  ).not.toThrow();
});
