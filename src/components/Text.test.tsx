import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Text } from './Text';

test.each([
  ['active', true],
  ['extension', false],
])('in the app state %s, sets allowFontScaling to %s', (appState, expectedValue) => {
  AppState.currentState = appState;

  render(<Text>Saron</Text>);

  expect(screen.getByText('Saron')).toHaveProp('allowFontScaling', expectedValue);
});
