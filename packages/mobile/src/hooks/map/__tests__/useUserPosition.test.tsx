import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { AppContext } from '../../../context/AppContext';
import { useUserPosition } from '../useUserPosition';

const POSITION = { latitude: -23.5, longitude: -46.6 };

test('a second request finds the position after the first one failed', async () => {
  const location = {
    requestPermission: async () => 'granted',
    watchPosition: jest
      .fn()
      .mockImplementationOnce((_onPosition, onError) => onError())
      .mockImplementationOnce(onPosition => onPosition(POSITION)),
  };
  const runtime = {
    capabilities: { location },
    deviceStore: createStore(() => ({ isForeground: true })),
  };
  const onFound = jest.fn();
  const { result } = renderHook(
    () => useUserPosition({ onFound, onFailure: jest.fn() }),
    {
      wrapper: props => <AppContext {...props} value={runtime} />,
    }
  );

  await act(() => result.current.requestPosition());
  await act(() => result.current.requestPosition());

  expect(onFound.mock.calls).toEqual([[POSITION]]);
});
