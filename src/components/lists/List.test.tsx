import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

function buildList(names) {
  return <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(buildList(['Lobby', 'Kitchen']));
  const onLayout = getLayoutHandler(screen.getByText('Kitchen'));

  screen.rerender(buildList(['Lobby']));

  const event = { nativeEvent: { layout: { width: 100, height: 50 } } };
  expect(() => onLayout(event)).not.toThrow();
});
